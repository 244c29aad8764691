export interface Dialer {
  /** `dialString` holds digits and an optional leading `+`. Rejects when no dialer opens. */
  openDialer(dialString: string): Promise<void>;
}
