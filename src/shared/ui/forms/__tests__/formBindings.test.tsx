import { zodResolver } from '@hookform/resolvers/zod';
import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../primitives/Button';
import { FormAmountField, FormChipGroup, FormSwitchRow, FormTextField } from '../formBindings';

const SCHEMA = z.object({
  code: z.string().min(1, 'Enter a code.'),
  amount: z.number('Enter an amount.'),
  product: z.string('Choose a product.'),
  hasReminder: z.boolean(),
});

function SampleForm({ onSubmit = jest.fn() }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(SCHEMA),
    defaultValues: { code: '', hasReminder: false },
  });
  return (
    <>
      <FormTextField control={control} name="code" label="Code" mask={(text) => text.toUpperCase()} />
      <FormAmountField control={control} name="amount" label="Amount" />
      <FormChipGroup
        control={control}
        name="product"
        label="Product"
        options={[{ value: 'ccb', label: 'CCB' }]}
      />
      <FormSwitchRow control={control} name="hasReminder" label="Remind me" />
      <Button label="Save" onPress={handleSubmit((values) => onSubmit(values))} />
    </>
  );
}

const pressSave = () => fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));

it('submits the value of each field', async () => {
  const onSubmit = jest.fn();
  render(<SampleForm onSubmit={onSubmit} />);
  await fireEventAsync.changeText(screen.getByLabelText('Code'), 'AB');
  await fireEventAsync.changeText(screen.getByLabelText('Amount'), '1500');
  await fireEventAsync.press(screen.getByRole('radio', { name: 'CCB' }));
  await fireEventAsync.press(screen.getByText('Remind me'));

  await pressSave();

  expect(onSubmit).toHaveBeenCalledWith({ code: 'AB', amount: 150_000, product: 'ccb', hasReminder: true });
});

it.each(['Enter a code.', 'Enter an amount.', 'Choose a product.'])(
  'shows the schema message "%s" when an empty form is submitted',
  async (message) => {
    render(<SampleForm />);

    await pressSave();

    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
  },
);

it('applies the mask to an edit', async () => {
  render(<SampleForm />);

  await fireEventAsync.changeText(screen.getByLabelText('Code'), 'ab');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('AB');
});
