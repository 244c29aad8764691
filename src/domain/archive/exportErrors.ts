import { formatByteCount } from '../byteCount';
import { UserFacingError } from '../errors';
import { formatNumber } from '../text';
import { MAX_RESTORE_JSON_BYTE_COUNT, MAX_RESTORE_RECORD_COUNT } from './exportFormat';

const USER_MESSAGES = {
  unreadable: 'This file is cut short or isn’t a zip. Download or copy it again.',
  corrupt: 'Part of this zip is damaged and can’t be unpacked. Download or copy it again.',
  encrypted: 'This zip has a password. Unzip it, then zip it again without one.',
  foreign: 'This zip isn’t a Gable export. Look for a file whose name starts with Gable-export.',
  ambiguous: 'This zip holds more than one export. Zip each one on its own.',
  unsafePath: 'This zip has a file that points outside it, so it isn’t safe to open.',
  newerVersion: 'This export is from a newer version of Gable. Update Gable, then try again.',
  tooManyRecords: `This export has more than ${formatNumber(MAX_RESTORE_RECORD_COUNT)} records, the most that Gable can restore.`,
  tooMuchJson: `This export has more than ${formatByteCount(MAX_RESTORE_JSON_BYTE_COUNT)} of text, the most that Gable can restore.`,
};

/** The zip as a whole cannot be restored. */
export class RefusedExportError extends UserFacingError {
  constructor(reason: keyof typeof USER_MESSAGES, detail: string) {
    super(`Export refused with reason "${reason}": ${detail}`, USER_MESSAGES[reason]);
  }
}

/** The export's JSON breaks the format. `problem` is shown, so that the user can find it. */
export class DamagedExportError extends UserFacingError {
  constructor(problem: string) {
    super(`Export failed validation: ${problem}`, `This export is damaged: ${problem}.`);
  }
}
