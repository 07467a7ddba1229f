import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { renderComponent } from '@/tests/support/render-component';
import { Avatar } from './Avatar';
import { Button } from './Button';
import { FormTextField } from './FormTextField';
import { Keypad } from './Keypad';
import { ProgressBar } from './ProgressBar';
import { SwitchRow } from './SwitchRow';
import { TextField } from './TextField';

describe('Button', () => {
  it.each([
    ['idle', {}, 1],
    ['busy', { isBusy: true }, 0],
    ['disabled', { isDisabled: true }, 0],
  ])('while %s (%j) reports %i presses', (_state, stateProps, expectedCount) => {
    const onPress = jest.fn();
    renderComponent(<Button label="Confirm" onPress={onPress} {...stateProps} />);
    fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));
    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('TextField', () => {
  it('reveals a password on request', () => {
    renderComponent(<TextField label="Password" secureTextEntry />);
    fireEvent.press(screen.getByRole('button', { name: 'Show password' }));
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it("shows the form's error in place of the hint", () => {
    const errors = { name: { type: 'required', message: 'Enter a name.' } };
    function NameForm() {
      const { control } = useForm({ defaultValues: { name: '' }, errors });
      return <FormTextField control={control} name="name" label="Name" hint="As on the ID" />;
    }
    renderComponent(<NameForm />);
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
    expect(screen.queryByText('As on the ID')).toBeNull();
  });
});

describe('Keypad', () => {
  it('reports digits in the order pressed', () => {
    const onDigits = jest.fn();
    renderComponent(<Keypad hasDoubleZero onDigits={onDigits} onDelete={jest.fn()} />);
    fireEvent.press(screen.getByRole('button', { name: '3' }));
    fireEvent.press(screen.getByRole('button', { name: '00' }));
    expect(onDigits.mock.calls).toEqual([['3'], ['00']]);
  });
});

describe('SwitchRow', () => {
  it('reports the opposite value when pressed', () => {
    const onChange = jest.fn();
    renderComponent(<SwitchRow title="Personalise" value onChange={onChange} />);
    fireEvent.press(screen.getByRole('switch', { name: 'Personalise', checked: true }));
    expect(onChange).toHaveBeenCalledWith(false);
  });
});

describe('Avatar', () => {
  it.each([
    ['Mara Klein', 'MK'],
    [' anna von der Öhe ', 'AÖ'],
    ['Theo', 'T'],
  ])('abbreviates "%s" as %s', (name, expectedInitials) => {
    renderComponent(<Avatar name={name} />);
    expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('ProgressBar', () => {
  it.each([
    [0.42, 42],
    [1.2, 100],
    [NaN, 0],
  ])('exposes fraction %d as %i percent', (fraction, expectedPercent) => {
    renderComponent(<ProgressBar label="Sold" fraction={fraction} />);
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercent });
  });
});
