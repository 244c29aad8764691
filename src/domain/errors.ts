/** A failure with a known cause. `message` is technical; `userMessage` is shown in the app. */
export class UserFacingError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string) {
    super(message);
    this.userMessage = userMessage;
  }
}

export function getUserMessage(error: unknown, defaultMessage: string): string {
  return error instanceof UserFacingError ? error.userMessage : defaultMessage;
}
