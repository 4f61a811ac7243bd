import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import '../../i18n';
import { AmountRow, Button, ChipGroup, DateField, FormField, Stars, Stepper, Switch } from '..';

// The real icon waits for its font, and would redraw after each test has ended.
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'Icon');

const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));
const FUELS = [
  { value: 'petrol', label: 'Petrol' },
  { value: 'cng', label: 'CNG' },
  { value: 'ev', label: 'Electric', disabled: true },
];

test('a busy button takes no second press', () => {
  const onPress = jest.fn();
  render(<Button title="Confirm" onPress={onPress} />);
  press('button', 'Confirm');
  screen.rerender(<Button title="Confirm" busy onPress={onPress} />);
  press('button', 'Confirm');
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a chip group reports the chosen value, and ignores a disabled chip', () => {
  const onChange = jest.fn();
  render(<ChipGroup label="Fuel" options={FUELS} value="petrol" onChange={onChange} />);
  expect(screen.getByRole('radio', { name: 'Petrol' })).toBeChecked();
  press('radio', 'CNG');
  press('radio', 'Electric');
  expect(onChange.mock.calls).toEqual([['cng']]);
});

test('a multiple chip group adds and removes', () => {
  const onChange = jest.fn();
  render(<ChipGroup multiple label="Fuels" options={FUELS} value={['petrol']} onChange={onChange} />);
  press('checkbox', 'CNG');
  press('checkbox', 'Petrol');
  expect(onChange.mock.calls).toEqual([[['petrol', 'cng']], [[]]]);
});

test('a stepper stops at its limits', () => {
  const onChange = jest.fn();
  render(<Stepper name="seats" value={2} min={2} onChange={onChange} />);
  press('button', 'Decrease seats');
  press('button', 'Increase seats');
  expect(onChange.mock.calls).toEqual([[3]]);
});

test('a switch and stars answer with the new value', () => {
  const onChange = jest.fn();
  render(
    <>
      <Switch label="On duty" value={false} onChange={onChange} />
      <Stars value={0} onChange={onChange} />
    </>,
  );
  press('switch', 'On duty');
  press('radio', '4 stars');
  expect(onChange.mock.calls).toEqual([[true], [4]]);
});

test('a date field shows the day first, and answers with a calendar day', () => {
  const onChange = jest.fn();
  render(<DateField label="Read on" value="2027-01-06" onChange={onChange} />);
  press('button', 'Read on, 06/01/2027');
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(2027, 1, 3, 23, 59));
  expect(onChange).toHaveBeenCalledWith('2027-02-03');
});

test('a form field shows its error and keeps what was typed', async () => {
  const resolver = () => ({ values: {}, errors: { regNo: { message: 'Not a registration number.' } } });
  function Form() {
    const { control, handleSubmit } = useForm({ resolver, defaultValues: { regNo: '' } });
    return (
      <>
        <FormField control={control} name="regNo" label="Registration" />
        <Button title="Save" onPress={handleSubmit(() => {})} />
      </>
    );
  }
  render(<Form />);
  fireEvent.changeText(screen.getByLabelText('Registration'), 'KA0');
  press('button', 'Save');
  expect(await screen.findByText('Not a registration number.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Registration')).toHaveDisplayValue('KA0');
});

test('an amount row is read out as one line, in lakhs', () => {
  render(<AmountRow label="Credit" amount={-12500050} />);
  expect(screen.getByLabelText('Credit −₹1,25,000.50')).toBeOnTheScreen();
});
