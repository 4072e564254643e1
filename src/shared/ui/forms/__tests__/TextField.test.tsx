import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import type { TextInput } from 'react-native';
import { FocusGroup } from '../FocusGroup';
import { TextField } from '../TextField';

it('replaces the hint with the error', () => {
  render(<TextField label="Email" hint="Optional" error="Enter a valid email." />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a valid email.');
  expect(screen.queryByText('Optional')).not.toBeOnTheScreen();
});

it('disables the input while isDisabled', () => {
  render(<TextField label="Email" isDisabled />);

  expect(screen.getByLabelText('Email')).toBeDisabled();
});

describe('the Return key', () => {
  /** Returns a mock of each field's native methods, which reports the field's `top` as its position. */
  function renderFields(fields: { label: string; top: number; isDisabled?: boolean }[]) {
    const refs = fields.map(() => createRef<TextInput>());
    render(
      <FocusGroup>
        {fields.map(({ label, isDisabled }, index) => (
          <TextField key={label} ref={refs[index]} label={label} isDisabled={isDisabled} />
        ))}
      </FocusGroup>,
    );
    return fields.map(({ top }, index) =>
      Object.assign(refs[index].current, {
        focus: jest.fn(),
        blur: jest.fn(),
        measureInWindow: (reportPosition: (left: number, top: number) => void) => reportPosition(0, top),
      }),
    );
  }

  const pressReturn = (label: string) => fireEventAsync(screen.getByLabelText(label), 'submitEditing');

  it('focuses the next field by position, not by mount order', async () => {
    const [, , phoneInput] = renderFields([
      { label: 'Name', top: 0 },
      { label: 'Email', top: 200 },
      { label: 'Phone', top: 100 },
    ]);

    await pressReturn('Name');

    expect(phoneInput.focus).toHaveBeenCalledTimes(1);
  });

  it('skips a disabled field', async () => {
    const [, , emailInput] = renderFields([
      { label: 'Name', top: 0 },
      { label: 'Phone', top: 100, isDisabled: true },
      { label: 'Email', top: 200 },
    ]);

    await pressReturn('Name');

    expect(emailInput.focus).toHaveBeenCalledTimes(1);
  });

  it('closes the keyboard in the last field', async () => {
    const [nameInput] = renderFields([{ label: 'Name', top: 0 }]);

    await pressReturn('Name');

    expect(nameInput.blur).toHaveBeenCalledTimes(1);
  });
});
