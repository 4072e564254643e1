import { fireEventAsync, screen } from '@testing-library/react-native';
import { generateCnpj } from '../support/documentNumbers';
import { pressControl, signInAs } from './support/app';

async function fillFields(valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), value);
  }
}

async function createLead(): Promise<void> {
  await pressControl('tab', 'Funnel');
  await pressControl('button', 'New lead');
  await fillFields({
    'Company name': 'Moinho Boa Safra',
    'CNPJ or CPF': generateCnpj(),
    'Requested amount': '750000',
  });
  await pressControl('radio', 'CCB');
  await pressControl('button', 'Save lead');
}

async function addStatement(): Promise<void> {
  await pressControl('button', 'Add statement');
  await fillFields({
    'Net sales': '10000000',
    'Operating profit (EBIT)': '1200000',
    'Net profit or loss': '800000',
    'Depreciation and amortization': '200000',
    'Current assets': '4000000',
    'Total assets': '9000000',
    'Current liabilities': '2000000',
    'Total liabilities': '4500000',
    'Retained earnings or losses': '1500000',
  });
  await pressControl('button', 'Save statement');
}

test('a new lead in committee goes from "Pending evaluation" to a score once it has a statement', async () => {
  await signInAs('agent');
  await createLead();
  await pressControl('button', 'Send to committee');
  await screen.findByText('Pending evaluation');

  await addStatement();

  expect(await screen.findByText(/^\d+ · .+ risk$/)).toBeOnTheScreen();
  expect(screen.queryByText('Pending evaluation')).toBeNull();
});
