import fc from 'fast-check';
import { PHOTO_ROLES } from '../photo';
import { createPhotoFileNamer } from './photoFileNames';

const title = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('Oven', 'OVEN', 'oven label 1'),
);
const fileNames = fc.array(fc.tuple(title, fc.constantFrom(...PHOTO_ROLES))).map(photos => {
  const createFileName = createPhotoFileNamer();
  return photos.map(photo => createFileName(...photo));
});

it('never repeats a name', () => {
  fc.assert(fc.property(fileNames, names => expect(new Set(names).size).toBe(names.length)));
});

it('uses only lower-case ASCII letters, digits and hyphens', () => {
  fc.assert(
    fc.property(fileNames, names => {
      for (const name of names) expect(name).toMatch(/^[a-z\d][a-z\d-]*\.jpg$/);
    }),
  );
});

it('falls back to the role for a title in another script', () => {
  expect(createPhotoFileNamer()('台所の壁', 'paint_lid')).toBe('paint-lid-1.jpg');
});
