import { getNameKey } from './text';

it.each([
  ['Living  room ', 'living room'],
  ['КУХНЯ', 'кухня'],
  ['STRASSE', 'Straße'],
  ['ΚΉΠΟΣ', 'κήπος'],
  ['GİRİŞ', 'giriş'],
  ['Entre\u0301e', 'Entrée'],
])('gives %j and %j the same name key', (firstName, secondName) => {
  expect(getNameKey(firstName)).toBe(getNameKey(secondName));
});

it('keeps names apart that differ in an accent', () => {
  expect(getNameKey('Côte')).not.toBe(getNameKey('Cote'));
});
