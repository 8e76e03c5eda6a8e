import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares a file with its type and title', async () => {
  await sharing.shareFile({ uri: 'file:///a.pdf', mimeType: 'application/pdf', title: 'Sheet' });

  expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'Sheet',
  });
});

test('shares text with the title as its subject', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText({ text: '3 bunches', title: 'Order' });

  expect(Share.share).toHaveBeenCalledWith(
    { message: '3 bunches', title: 'Order' },
    expect.objectContaining({ subject: 'Order' }),
  );
});
