import { extractInitials } from '../initials';

it.each([
  ['Metalúrgica Serra Azul', 'MS'],
  ['Grãos do Cerrado', 'GC'],
  ['érica ávila', 'ÉÁ'],
  ['Silva & Filhos', 'SF'],
  ['3M', '3'],
  ['  ', ''],
])('extractInitials converts "%s" to "%s"', (name, expectedInitials) => {
  expect(extractInitials(name)).toBe(expectedInitials);
});
