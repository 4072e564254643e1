import { buildAgendaItem, buildCommittee, buildLead } from '../../../../tests/support/records';
import { computeFunnelTotals, groupLeadsByStage } from '../model/funnel';

const NOW = new Date(2027, 0, 15);

test('every stage has a column, in funnel order', () => {
  const stages = groupLeadsByStage([]).map((column) => column.stage);

  expect(stages).toEqual(['prospect', 'qualified', 'proposal', 'committee', 'won', 'lost', 'client']);
});

test('a column holds the leads of its stage and their total', () => {
  const prospects = [buildLead({ requestedAmount: 100 }), buildLead({ requestedAmount: 250 })];

  const [prospectColumn] = groupLeadsByStage([...prospects, buildLead({ stage: 'won' })]);

  expect(prospectColumn).toEqual({ stage: 'prospect', leads: prospects, totalAmount: 350 });
});

test('the open totals exclude won, lost and client leads', () => {
  const leads = [
    buildLead({ stage: 'proposal', requestedAmount: 100 }),
    buildLead({ stage: 'committee', requestedAmount: 20 }),
    buildLead({ stage: 'won' }),
    buildLead({ stage: 'lost' }),
    buildLead({ stage: 'client' }),
  ];

  expect(computeFunnelTotals(leads, new Map(), NOW)).toMatchObject({
    openLeadCount: 2,
    openAmount: 120,
    committeeAmount: 20,
  });
});

test('the amount won this month starts at local midnight and includes clients', () => {
  const leads = [
    buildLead({ stage: 'won', requestedAmount: 1, wonAt: new Date(2026, 11, 31, 23, 59).toISOString() }),
    buildLead({ stage: 'won', requestedAmount: 20, wonAt: new Date(2027, 0, 1).toISOString() }),
    buildLead({ stage: 'client', requestedAmount: 300, wonAt: new Date(2027, 0, 10).toISOString() }),
  ];

  expect(computeFunnelTotals(leads, new Map(), NOW).wonThisMonthAmount).toBe(320);
});

test('a win in committee counts its approved amount, not the requested amount', () => {
  const lead = buildLead({ stage: 'won', requestedAmount: 500, wonAt: NOW.toISOString() });
  const terms = {
    approvedAmount: 300,
    monthlyRateBasisPoints: null,
    termMonths: null,
    guarantees: null,
    conditions: null,
    validUntil: null,
  };
  const item = buildAgendaItem(buildCommittee(), lead, { status: 'decided', decision: 'approved', terms });

  const totals = computeFunnelTotals([{ ...lead, approvedItemId: item.id }], new Map([[item.id, item]]), NOW);

  expect(totals.wonThisMonthAmount).toBe(300);
});
