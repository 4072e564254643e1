import { createSignedInStore } from '../../../../tests/support/createSignedInStore';
import { buildLead } from '../../../../tests/support/records';
import { createLead } from '../model/leadWrites';
import { selectDuplicateLead, selectLeadsByRecency } from '../model/selectors';

const LEAD = buildLead();

test('orders leads by recency when their timestamps differ in precision', async () => {
  const oldestLead = buildLead({ updatedAt: '2027-01-08T12:00:00Z' });
  const newerLead = buildLead({ updatedAt: '2027-01-08T12:00:01.100200Z' });
  const newestLead = buildLead({ updatedAt: '2027-01-08T12:00:01.200Z' });

  const { store } = await createSignedInStore({ records: { leads: [newerLead, oldestLead, newestLead] } });

  expect(selectLeadsByRecency(store.getState()).map((lead) => lead.id)).toEqual([
    newestLead.id,
    newerLead.id,
    oldestLead.id,
  ]);
});

test('a lead is not its own duplicate', async () => {
  const { store } = await createSignedInStore({ records: { leads: [LEAD] } });

  expect(selectDuplicateLead(store.getState(), LEAD.documentNumber, LEAD.id)).toBeUndefined();
});

test('a confirmed lead is the duplicate of a queued lead with the same number', async () => {
  const { store } = await createSignedInStore({ records: { leads: [LEAD] } });

  await store.dispatch(createLead('queued-lead-id', LEAD));

  expect(selectDuplicateLead(store.getState(), LEAD.documentNumber, 'queued-lead-id')?.id).toBe(LEAD.id);
});
