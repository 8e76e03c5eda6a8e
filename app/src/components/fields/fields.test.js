import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { renderWithKit } from '../../../test/renderWithKit';
import {
  Button,
  ChoiceField,
  DateField,
  NumberField,
  PickerField,
  SelectField,
  TextField,
  TimeInput,
} from '..';

const OPTIONS = [
  { value: null, label: 'None' },
  { value: 'a', label: 'Floridépôt' },
  { value: 'b', label: 'Valcourbe' },
];

function Form({ field: Field, defaultValue = null, onSubmit, ...fieldProps }) {
  const { control, handleSubmit, setValue } = useForm({ defaultValues: { field: defaultValue } });
  return (
    <>
      <Field control={control} name="field" label="Field" {...fieldProps} />
      <Button label="Prefill" onPress={() => setValue('field', 12.5)} />
      <Button label="Save" onPress={handleSubmit((values) => onSubmit(values.field))} />
    </>
  );
}

function DatePicker({ onChange }) {
  return <Button label="Pick" onPress={() => onChange(new Date(2027, 1, 14, 23, 30))} />;
}

async function renderField(field, props) {
  const onSubmit = jest.fn();
  const services = { datePicker: DatePicker, clock: { now: () => 0 } };
  await renderWithKit(<Form field={field} onSubmit={onSubmit} {...props} />, { services });
  return onSubmit;
}

function typeText(text) {
  return fireEvent.changeText(screen.getByLabelText('Field'), text);
}

function pressLabel(label) {
  return userEvent.press(screen.getByLabelText(label));
}

describe('NumberField', () => {
  test.each([
    ['4,20', 4.2],
    ['0,125', 0.125],
    ['1.200', 1.2],
    ['0', 0],
    ['', null],
  ])('submits %p as %p', async (text, expected) => {
    const onSubmit = await renderField(NumberField, { defaultValue: 1 });

    await typeText(text);
    await pressLabel('Save');

    expect(onSubmit).toHaveBeenCalledWith(expected);
  });

  test.each([
    ['4..2', {}, 'Enter a number, such as 12 or 4.50.'],
    ['1,200', {}, 'Leave out the comma for thousands, or use a point for decimals.'],
    ['', { isRequired: true }, 'Fill this in.'],
    ['91', { limits: { maximum: 90 } }, 'Enter 90 or less.'],
    ['-1', { limits: { minimum: 0 } }, 'Enter 0 or more.'],
    ['0', { limits: { minimum: 0, exclusiveMinimum: true } }, 'Enter more than 0.'],
    ['2.5', { limits: { isInteger: true } }, 'Enter a whole number.'],
  ])('refuses %p with %j', async (text, props, message) => {
    const onSubmit = await renderField(NumberField, props);

    await typeText(text);
    await pressLabel('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('reads a comma before three digits as the decimal mark in French', async () => {
    const onSubmit = jest.fn();
    await renderWithKit(<Form field={NumberField} onSubmit={onSubmit} />, { language: 'fr' });

    await typeText('9,975');
    await pressLabel('Save');

    expect(onSubmit).toHaveBeenCalledWith(9.975);
  });

  test('keeps a trailing decimal mark while typing', async () => {
    await renderField(NumberField);

    await typeText('4,');

    expect(screen.getByLabelText('Field')).toHaveDisplayValue('4,');
  });

  test('shows a value that the form sets', async () => {
    await renderField(NumberField, { isMoney: true });
    await typeText('abc');

    await pressLabel('Prefill');

    expect(screen.getByLabelText('Field')).toHaveDisplayValue('12.50');
  });
});

describe('TextField', () => {
  test.each([
    ['  ', { isRequired: true }, 'Fill this in.'],
    ['Roses', { limits: { maxLength: 4 } }, 'Use at most 4 characters.'],
    ['rose@', { type: 'email' }, /Enter an e-mail address/],
  ])('refuses %p with %j', async (text, props, message) => {
    const onSubmit = await renderField(TextField, props);

    await typeText(text);
    await pressLabel('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('reveals a password on request', async () => {
    await renderField(TextField, { type: 'password' });

    await pressLabel('Show password');

    expect(screen.getByLabelText('Field')).toHaveProp('secureTextEntry', false);
  });
});

test('SelectField submits an option whose value is null', async () => {
  const onSubmit = await renderField(SelectField, { options: OPTIONS, defaultValue: 'a' });

  await pressLabel('Field');
  await pressLabel('None');
  await pressLabel('Save');

  expect(onSubmit).toHaveBeenCalledWith(null);
});

test('PickerField submits an option found without its accents', async () => {
  const onSubmit = await renderField(PickerField, { options: OPTIONS });

  await pressLabel('Field');
  await fireEvent.changeText(screen.getByLabelText('Search'), 'depot');
  await userEvent.press(screen.getByText('Floridépôt'));
  await pressLabel('Save');

  expect(onSubmit).toHaveBeenCalledWith('a');
});

test.each([
  ['DateField', '2027-02-14', DateField, { defaultValue: null }],
  ['TimeInput', '23:30', ChoiceField, { input: TimeInput, defaultValue: '08:00' }],
])('%s submits the local value %s', async (_name, expected, field, props) => {
  const onSubmit = await renderField(field, props);

  await pressLabel('Field');
  await pressLabel('Pick');
  await pressLabel('Save');

  expect(onSubmit).toHaveBeenCalledWith(expected);
});
