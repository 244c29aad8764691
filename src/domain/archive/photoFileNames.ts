import { getSortKey } from '../text';

const MAX_TITLE_LENGTH = 40;

/**
 * Returns a function that gives each photo a unique, readable name, such as
 * `dishwasher-receipt-1.jpg`. Names are lower-case ASCII, which every file system and zip tool keeps.
 */
export function createPhotoFileNamer(): (recordTitle: string, role: string) => string {
  const countsByBaseName = new Map<string, number>();
  return (recordTitle, role) => {
    const baseName = `${getSortKey(recordTitle).slice(0, MAX_TITLE_LENGTH)} ${role}`
      .split(/[^a-z0-9]+/)
      .filter(Boolean)
      .join('-');
    const count = (countsByBaseName.get(baseName) ?? 0) + 1;
    countsByBaseName.set(baseName, count);
    return `${baseName}-${count}.jpg`;
  };
}
