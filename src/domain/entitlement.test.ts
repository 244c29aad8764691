import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { getNextCheckDelay, getReadOnlyReason, NO_ENTITLEMENT } from './entitlement';

const EXPIRES_AT = '2027-03-12T10:00:00.000Z';
const GRACE_MS = 3 * millisecondsInDay;

const offsetArbitrary = fc.integer({ min: -10 * GRACE_MS, max: 10 * GRACE_MS });

function buildEntitlement(status) {
  return { ...NO_ENTITLEMENT, status, expiresAt: EXPIRES_AT };
}

function getTimeAfterExpiration(offsetMs) {
  return new Date(Date.parse(EXPIRES_AT) + offsetMs);
}

describe('getReadOnlyReason', () => {
  it.each([
    ['active', GRACE_MS, null],
    ['active', GRACE_MS + 1, 'unverified'],
    ['trial', GRACE_MS, null],
    ['trial', GRACE_MS + 1, 'unverified'],
  ])('maps %s at %d ms past expiresAt to %s', (status, offsetMs, expected) => {
    expect(getReadOnlyReason(buildEntitlement(status), getTimeAfterExpiration(offsetMs))).toBe(
      expected,
    );
  });

  it.each([
    ['lifetime', null],
    ['expired', 'ended'],
    ['none', 'neverStarted'],
  ])('maps %s to %s at any time', (status, expected) => {
    fc.assert(
      fc.property(offsetArbitrary, offsetMs => {
        const now = getTimeAfterExpiration(offsetMs);

        expect(getReadOnlyReason(buildEntitlement(status), now)).toBe(expected);
      }),
    );
  });
});

describe('getNextCheckDelay', () => {
  it.each([
    [-1000, 1000],
    [0, GRACE_MS + 1],
    [GRACE_MS, 1],
  ])('at %d ms past expiresAt is %d ms', (offsetMs, expected) => {
    expect(getNextCheckDelay(buildEntitlement('active'), getTimeAfterExpiration(offsetMs))).toBe(
      expected,
    );
  });

  it('schedules a check exactly while a subscription allows editing', () => {
    const entitlement = buildEntitlement('active');
    fc.assert(
      fc.property(offsetArbitrary, offsetMs => {
        const now = getTimeAfterExpiration(offsetMs);

        const isScheduled = getNextCheckDelay(entitlement, now) !== null;

        expect(isScheduled).toBe(getReadOnlyReason(entitlement, now) === null);
      }),
    );
  });
});
