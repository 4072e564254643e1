import { createSignedInStore } from '../../../../tests/support/createSignedInStore';
import { buildDocument, buildLead, OTHER_AGENT } from '../../../../tests/support/records';
import { groupDocumentsByCategory } from '../model/categories';
import { buildDefaultTitle } from '../model/documentForm';
import { selectDeletePermission } from '../model/selectors';

test.each([
  ['balanço_patrimonial_2026.pdf', 'Balanço patrimonial 2026'],
  ['certida\u0303o%20negativa.PDF', 'Certidão negativa'],
  ['Balancete 12.2026', 'Balancete 12.2026'],
  ['NF-e 0042.xml', 'NF-e 0042'],
  ['.pdf', ''],
])('the default title of %j is %j', (fileName, expectedTitle) => {
  expect(buildDefaultTitle(fileName)).toBe(expectedTitle);
});

test('the default title has at most 200 characters', () => {
  expect(buildDefaultTitle(`${'a'.repeat(250)}.pdf`)).toHaveLength(200);
});

test('documents are grouped in category order, newest first', () => {
  const olderStatement = buildDocument({ uploadedAt: '2027-01-04T12:00:00Z' });
  const newerStatement = buildDocument({ uploadedAt: '2027-01-04T12:00:00.500Z' });
  const contract = buildDocument({ category: 'contract' });

  expect(groupDocumentsByCategory([olderStatement, newerStatement, contract])).toEqual([
    { category: 'contract', documents: [contract] },
    { category: 'financials', documents: [newerStatement, olderStatement] },
  ]);
});

test.each([
  ["the user's own document", {}, false, 'allowed'],
  ['a document of a lead in committee', {}, true, 'locked'],
  ["another user's document", { uploadedBy: OTHER_AGENT.id }, false, 'denied'],
  ['a minutes extract', { isGenerated: true }, false, 'denied'],
])('the permission to delete %s', async (_description, overrides, isLocked, expectedPermission) => {
  const lead = buildLead({ isLocked });
  const document = buildDocument({ leadId: lead.id, ...overrides });
  const { store } = await createSignedInStore({ records: { leads: [lead], documents: [document] } });

  expect(selectDeletePermission(store.getState(), document)).toBe(expectedPermission);
});
