import { getKindForPhotos } from './photoKinds';

it.each([
  [['label'], 'appliance'],
  [['receipt'], 'receipt'],
  [['invoice'], 'repair'],
  [['paint_lid'], 'paint'],
  [['other'], 'other'],
  [['receipt', 'label'], 'appliance'],
])('maps the roles %j to the kind %s', (roles, expectedKind) => {
  expect(getKindForPhotos(roles.map(role => ({ role })))).toBe(expectedKind);
});
