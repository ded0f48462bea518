import { fireEvent, screen } from '@testing-library/react-native';
import { AmountInput, InlineAmountInput } from '../../components/amount-input';
import { renderComponent } from '../support/render-component';

describe.each([
  ['AmountInput', AmountInput],
  ['InlineAmountInput', InlineAmountInput],
])('%s', (_name, Field) => {
  function renderField(value, options) {
    return renderComponent(
      () => (
        <Field
          label="Amount"
          currency="USD"
          value={value}
          onChangeText={jest.fn()}
        />
      ),
      options,
    );
  }

  it('displays a valid amount formatted while not focused', async () => {
    await renderField('1200');
    expect(
      screen.getByText('$1,200.00', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('keeps invalid text as typed', async () => {
    await renderField('1.2.3');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1.2.3');
  });

  it('masks its value while amounts are masked', async () => {
    await renderField('55', { settings: { isAmountMasked: true } });
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('••••');
  });

  it('reveals a masked value while focused', async () => {
    await renderField('55', { settings: { isAmountMasked: true } });
    fireEvent(screen.getByLabelText('Amount'), 'focus');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('55');
  });
});
