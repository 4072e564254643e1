import { buildFollowUpTitle, getDefaultFollowUpAt } from '../model/followUp';

test.each([
  ['Send the proposal.', 'Send the proposal'],
  ['- Send the proposal\r\n\r\n- Call Helena;', 'Send the proposal; Call Helena'],
  ['1. Ask for the DRE\n2) Check guarantors', 'Ask for the DRE; Check guarantors'],
  ['2.000 invoices to check', '2.000 invoices to check'],
  ['-', '-'],
])('buildFollowUpTitle(%j) is %j', (nextSteps, expectedTitle) => {
  expect(buildFollowUpTitle(nextSteps)).toBe(expectedTitle);
});

test('buildFollowUpTitle cuts at 200 characters without splitting an emoji', () => {
  expect(buildFollowUpTitle('📞'.repeat(300))).toBe(`${'📞'.repeat(199)}…`);
});

test.each([
  ['Thursday', '2027-01-07T23:30', '2027-01-08T09:00'],
  ['Friday', '2027-01-08T08:00', '2027-01-11T09:00'],
])('a follow-up created on a %s is due on the next weekday at 09:00', (_weekday, now, expectedDueAt) => {
  expect(getDefaultFollowUpAt(new Date(now))).toEqual(new Date(expectedDueAt));
});
