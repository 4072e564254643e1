import { createSignedInStore } from '../../../../tests/support/createSignedInStore';
import { buildLead } from '../../../../tests/support/records';
import { searchLeads, selectSearchIndex } from '../model/search';

const LEADS = [
  buildLead({ companyName: 'PADARIA SÃO JOÃO', documentNumber: '12345678000195', stage: 'lost' }),
  buildLead({ companyName: 'Água Viva S/A', documentNumber: '12ABC34501DE35', stage: 'client' }),
  buildLead({ companyName: "Suco 100% D'Ávila", documentNumber: '52998224725', stage: 'won' }),
  buildLead({ companyName: 'Viva-Bem Saúde', documentNumber: '11222333000181' }),
];

async function searchCompanyNames(query: string): Promise<string[] | undefined> {
  const { store } = await createSignedInStore({ records: { leads: LEADS } });
  return searchLeads(selectSearchIndex(store.getState()), query)?.map((lead) => lead.companyName);
}

test.each([
  ['case and accents', 'sao joao', 'PADARIA SÃO JOÃO'],
  ['decomposed accents', 'joa\u0303o', 'PADARIA SÃO JOÃO'],
  ['word order and spacing', '  joão   padaria ', 'PADARIA SÃO JOÃO'],
  ['the separators of a partial number', '12.345', 'PADARIA SÃO JOÃO'],
  ['the separators and case of a CNPJ', '12.abc.345/01de-35', 'Água Viva S/A'],
  ['an apostrophe', 'd’avila', "Suco 100% D'Ávila"],
  ['a hyphen', 'viva bem', 'Viva-Bem Saúde'],
])('ignores %s', async (_description, query, expectedName) => {
  expect(await searchCompanyNames(query)).toEqual([expectedName]);
});

test('matches a percent sign literally', async () => {
  expect(await searchCompanyNames('00%')).toEqual(["Suco 100% D'Ávila"]);
});

test.each(['___', '...', 'padaria viva'])('finds nothing for %j', async (query) => {
  expect(await searchCompanyNames(query)).toEqual([]);
});

test('sorts matches by name, ignoring accents', async () => {
  expect(await searchCompanyNames('viva')).toEqual(['Água Viva S/A', 'Viva-Bem Saúde']);
});

test.each(['', 'vi', ' vi '])('does not search for %j', (query) => {
  expect(searchLeads([], query)).toBeNull();
});
