/** Jest gives tests a copy of `process.env`; only the real one changes the time zone. */
const realEnvironment = process.getBuiltinModule('node:process').env;

/** Runs the enclosing `describe` block in `timeZone`. */
export function setTimeZoneForSuite(timeZone: string): void {
  const originalTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  beforeAll(() => {
    realEnvironment.TZ = timeZone;
  });
  afterAll(() => {
    realEnvironment.TZ = originalTimeZone;
  });
}
