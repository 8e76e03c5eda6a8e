import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../../locales/createI18n';
import { AndroidPicker } from './AndroidPicker';
import { IosPicker } from './IosPicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date(2027, 3, 12);

function createProps() {
  return { mode: 'date', value: new Date(2027, 3, 10), onChange: jest.fn(), onDismiss: jest.fn() };
}

describe('IosPicker', () => {
  async function pickDateAndPress(buttonName) {
    const props = createProps();
    await render(
      <I18nextProvider i18n={createI18n('en')}>
        <IosPicker {...props} />
      </I18nextProvider>,
    );
    await fireEvent(screen.getByTestId('ios-picker'), 'valueChange', {}, PICKED_DATE);
    await fireEvent.press(screen.getByRole('button', { name: buttonName }));
    return props;
  }

  test('reports the selection once, on Done', async () => {
    const { onChange } = await pickDateAndPress('Done');

    expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
  });

  test('discards the selection on Cancel', async () => {
    const { onChange, onDismiss } = await pickDateAndPress('Cancel');

    expect(onChange).not.toHaveBeenCalled();
    expect(onDismiss).toHaveBeenCalled();
  });
});

describe('AndroidPicker', () => {
  beforeEach(() => jest.clearAllMocks());

  test('reports the date that the dialog returns', async () => {
    const props = createProps();
    await render(<AndroidPicker {...props} />);

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, PICKED_DATE);

    expect(props.onChange).toHaveBeenCalledWith(PICKED_DATE);
  });

  test('does not reopen the dialog when its parent renders', async () => {
    await render(<AndroidPicker {...createProps()} />);
    await screen.rerender(<AndroidPicker {...createProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
