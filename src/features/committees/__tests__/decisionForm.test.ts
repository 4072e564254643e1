import i18next from 'i18next';
import { buildAgendaItem, buildCommittee, buildLead } from '../../../../tests/support/records';
import { buildDecisionDefaults, buildDecisionSchema, type DecisionFormValues } from '../model/decisionForm';
import { findJustificationCause } from '../model/decisions';

const QUORUM = { presentCount: 3, requiredCount: 3, isMet: true };
const DEFAULTS = buildDecisionDefaults(buildAgendaItem(buildCommittee(), buildLead()));

/** The majority has voted to approve. */
function parseForm(values: Partial<DecisionFormValues>) {
  const schema = buildDecisionSchema(
    i18next.getFixedT(null, 'meeting'),
    { approve: 2, reject: 1, abstain: 0 },
    QUORUM,
  );
  return schema.safeParse({ ...DEFAULTS, ...values });
}

function listInvalidFields(values: Partial<DecisionFormValues>) {
  return parseForm(values).error?.issues.map((issue) => issue.path.join('.'));
}

describe('findJustificationCause', () => {
  it.each([
    ['approved', 2, 1, true, null],
    ['rejected', 1, 2, true, null],
    ['postponed', 1, 1, false, null],
    ['approved', 2, 0, false, 'noQuorum'],
    ['approved', 0, 0, true, 'noVotes'],
    ['rejected', 1, 1, true, 'tie'],
    ['approved', 1, 2, true, 'againstMajority'],
    ['rejected', 2, 1, true, 'againstMajority'],
  ] as const)('for %s on %i to %i with isMet=%s returns %s', (decision, approve, reject, isMet, expected) => {
    expect(findJustificationCause(decision, { approve, reject, abstain: 1 }, { ...QUORUM, isMet })).toBe(
      expected,
    );
  });
});

describe('the decision schema', () => {
  it('requires a decision', () => {
    expect(listInvalidFields({})).toEqual(['decision']);
  });

  it('approves the requested amount when no term is typed', () => {
    expect(parseForm({ decision: 'approved' }).data?.terms).toMatchObject({
      approvedAmount: 2_400_000_00,
      monthlyRateBasisPoints: null,
      termMonths: null,
      validUntil: null,
    });
  });

  it.each([
    ['approvedAmount', null],
    ['approvedAmount', 0],
    ['approvedAmount', 1_000_000_000_01],
    ['monthlyRate', '185'],
    ['termMonths', '0'],
    ['validUntil', '01/01/2020'],
    ['guarantees', 'x'.repeat(1001)],
  ])('reports an invalid %s beside that field', (name, value) => {
    const terms = { ...DEFAULTS.terms, [name]: value };

    expect(listInvalidFields({ decision: 'approved', terms })).toEqual([`terms.${name}`]);
  });

  it('requires a reason and a justification to reject against the majority', () => {
    expect(listInvalidFields({ decision: 'rejected', reason: '  ' })).toEqual(['reason', 'justification']);
  });

  it('omits what was typed for another decision', () => {
    const terms = { ...DEFAULTS.terms, monthlyRate: 'invalid' };

    const result = parseForm({ decision: 'postponed', justification: 'Casting vote', terms });

    expect(result.data).toEqual({ decision: 'postponed', reason: '' });
  });
});
