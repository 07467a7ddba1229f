import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '@/tests/support/render-component';
import { AmountField } from './AmountField';

describe('AmountField', () => {
  it.each([
    ['12', 1200],
    ['12,5', 1250],
    ['12.50', 1250],
    ['1.234,56 €', 123_456],
    ['', 0],
    ['1.250', null],
    ['abc', null],
  ])('reports "%s" as %s', (text, expectedCents) => {
    const onChangeCents = jest.fn();
    renderComponent(
      <AmountField label="Amount" initialCents={500} onChangeCents={onChangeCents} />,
    );
    fireEvent.changeText(screen.getByLabelText('Amount'), text);
    expect(onChangeCents).toHaveBeenLastCalledWith(expectedCents);
  });

  it.each([
    ['en', '1,284.50'],
    ['de', '1.284,50'],
  ] as const)('masks the text on blur in %s as %s', (language, expectedText) => {
    renderComponent(<AmountField label="Amount" onChangeCents={jest.fn()} />, language);
    fireEvent.changeText(screen.getByLabelText('Amount'), '1284,5');
    fireEvent(screen.getByLabelText('Amount'), 'blur');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(expectedText);
  });

  it('shows the format error for an ambiguous text', () => {
    renderComponent(<AmountField label="Amount" error="Required" onChangeCents={jest.fn()} />);
    fireEvent.changeText(screen.getByLabelText('Amount'), '1.250');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter euros such as 20 or 12.50/);
  });
});
