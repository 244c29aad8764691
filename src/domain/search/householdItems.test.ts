import { findNamedItems, HOUSEHOLD_ITEMS, listRelatedItems } from './householdItems';
import { listKeywords, tokenizeQuery } from './query';

it('resolves every name to its own item', () => {
  const unresolvedNames = HOUSEHOLD_ITEMS.flatMap(item =>
    item.names.filter(name => findNamedItems(tokenizeQuery(name))[0]?.item !== item),
  );

  expect(unresolvedNames).toEqual([]);
});

it('resolves every related name', () => {
  const invalidItems = HOUSEHOLD_ITEMS.filter(
    item => listRelatedItems(item).length !== item.relatedNames.length,
  );

  expect(invalidItems).toEqual([]);
});

it('has a keyword in every symptom', () => {
  const symptoms = HOUSEHOLD_ITEMS.flatMap(item => item.symptoms);

  expect(symptoms.filter(symptom => listKeywords(tokenizeQuery(symptom)).length === 0)).toEqual([]);
});

it.each([
  ['couches', 'sofa'],
  ['mattresses', 'mattress'],
  ['fuseboxes', 'electrical panel'],
  ['cooker hood', 'range hood'],
])('reads "%s" as one %s', (searchText, expectedName) => {
  const mentions = findNamedItems(tokenizeQuery(searchText));

  expect(mentions.map(({ item }) => item.names[0])).toEqual([expectedName]);
});
