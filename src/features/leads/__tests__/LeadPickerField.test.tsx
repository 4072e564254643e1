import { fireEventAsync, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createSignedInStore } from '../../../../tests/support/createSignedInStore';
import { buildLead } from '../../../../tests/support/records';
import { renderWithDevice } from '../../../../tests/support/renderWithDevice';
import type { LeadRecord } from '../../../shared/api';
import { LeadPickerField } from '../components/LeadPickerField';

const LEAD = buildLead({ companyName: 'Padaria São João' });

async function openPicker(leads: LeadRecord[], value: string | null = null) {
  const { store } = await createSignedInStore({ records: { leads } });
  const onChange = jest.fn();
  renderWithDevice(
    <Provider store={store}>
      <LeadPickerField label="Lead" value={value} onChange={onChange} />
    </Provider>,
  );
  await fireEventAsync.press(screen.getByRole('button', { name: /^Lead:/ }));
  return { onChange };
}

test('chooses a lead found by search', async () => {
  const { onChange } = await openPicker([buildLead(), LEAD]);
  await fireEventAsync.changeText(screen.getByLabelText('Name, CNPJ or CPF'), 'joao');

  await fireEventAsync.press(screen.getByRole('button', { name: 'Prospect' }));

  expect(onChange).toHaveBeenCalledWith(LEAD.id);
});

test('unlinks the chosen lead', async () => {
  const { onChange } = await openPicker([LEAD], LEAD.id);

  await fireEventAsync.press(screen.getByRole('button', { name: 'Unlink lead' }));

  expect(onChange).toHaveBeenCalledWith(null);
});

test('lists 20 matches and says that there are more', async () => {
  await openPicker(Array.from({ length: 21 }, () => buildLead({ companyName: 'Posto Ipê' })));

  await fireEventAsync.changeText(screen.getByLabelText('Name, CNPJ or CPF'), 'posto');

  expect(screen.getAllByText('Posto Ipê')).toHaveLength(20);
  expect(screen.getByText(/More leads match/)).toBeOnTheScreen();
});
