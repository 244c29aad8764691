import { UserFacingError } from '../../domain/errors';
import { MAX_PHOTO_COUNT } from '../../domain/photo';

export class RecordNotFoundError extends UserFacingError {
  constructor(recordId: string) {
    super(`No record has id "${recordId}"`, 'This record has been deleted.');
  }
}

export class PhotoLimitError extends UserFacingError {
  constructor(photoCount: number) {
    super(
      `photoCount ${photoCount} exceeds the limit of ${MAX_PHOTO_COUNT}`,
      `A record holds up to ${MAX_PHOTO_COUNT} photos, and this would make ${photoCount}.`,
    );
  }
}
