import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** Android does not report whether the user completed a share, so neither method does. */
export const sharing = {
  async shareFile({ uri, mimeType, title }) {
    await shareAsync(uri, { mimeType, dialogTitle: title });
  },

  /** `title` becomes the subject when the user chooses an e-mail app. */
  async shareText({ text, title }) {
    await Share.share({ message: text, title }, { dialogTitle: title, subject: title });
  },
};
