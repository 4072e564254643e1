import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { applyLanguage } from '../../../i18n';
import { AmountField } from '../AmountField';

interface FieldOptions {
  initialCents?: number | null;
  allowsNegative?: boolean;
}

function ControlledAmountField({ initialCents = null, allowsNegative }: FieldOptions) {
  const [cents, setCents] = useState(initialCents);
  return <AmountField label="Valor" value={cents} onChange={setCents} allowsNegative={allowsNegative} />;
}

function renderField(options: FieldOptions = {}) {
  render(<ControlledAmountField {...options} />);
  return screen.getByLabelText('Valor');
}

const pressSignToggle = () => fireEvent.press(screen.getByRole('checkbox', { name: 'Negativo: Valor' }));

beforeAll(() => applyLanguage('pt-BR'));

describe('typing', () => {
  it('fills in digits from the cents', async () => {
    const input = renderField();

    await userEvent.type(input, '123456');

    expect(input).toHaveDisplayValue('R$ 1.234,56');
  });

  it('counts a key that arrives before the mask has replaced the text', () => {
    const input = renderField();
    fireEvent.changeText(input, '1');

    fireEvent.changeText(input, '12');

    expect(input).toHaveDisplayValue('R$ 0,12');
  });

  it.each([
    [123_456, 'R$ 123,45'],
    [5, ''],
    [0, ''],
  ])('a backspace on %d cents leaves "%s"', (initialCents, expectedText) => {
    const input = renderField({ initialCents });

    fireEvent.changeText(input, input.props.value.slice(0, -1));

    expect(input).toHaveDisplayValue(expectedText);
  });

  it('ignores a sixteenth digit', async () => {
    const input = renderField({ initialCents: 999_999_999_999_999 });

    await userEvent.type(input, '9');

    expect(input).toHaveDisplayValue('R$ 9.999.999.999.999,99');
  });
});

describe('pasting', () => {
  it.each([
    ['R$ 1.234,56', 'R$ 1.234,56'],
    ['1,234.56', 'R$ 1.234,56'],
    ['750000', 'R$ 750.000,00'],
  ])('reads "%s" as %s', (pastedText, expectedText) => {
    const input = renderField();

    fireEvent.changeText(input, pastedText);

    expect(input).toHaveDisplayValue(expectedText);
  });

  it('replaces the amount with one pasted after it', () => {
    const input = renderField({ initialCents: 5000 });

    fireEvent.changeText(input, `${input.props.value}R$ 1.234,56`);

    expect(input).toHaveDisplayValue('R$ 1.234,56');
  });

  it.each(['dez mil', '-R$ 1.000,00'])('rejects "%s" and keeps the amount', (pastedText) => {
    const input = renderField({ initialCents: 5000 });

    fireEvent.changeText(input, pastedText);

    expect(screen.getByRole('alert')).toHaveTextContent('O texto colado não é um valor válido.');
    expect(input).toHaveDisplayValue('R$ 50,00');
  });
});

describe('the sign toggle', () => {
  it('negates the amount', () => {
    const input = renderField({ initialCents: 5000, allowsNegative: true });

    pressSignToggle();

    expect(input).toHaveDisplayValue('-R$ 50,00');
  });

  it('applies to digits typed after it is pressed', async () => {
    const input = renderField({ allowsNegative: true });
    pressSignToggle();

    await userEvent.type(input, '150');

    expect(input).toHaveDisplayValue('-R$ 1,50');
  });
});
