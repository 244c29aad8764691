import { summarizePlan } from './planLabels';

const TODAY = '2027-01-08';

function buildEntitlement({ endDate, ...fields }) {
  return {
    status: 'active',
    productId: 'gable.monthly',
    expiresAt: new Date(`${endDate}T23:30`).toISOString(),
    isExpirationEstimated: false,
    willRenew: true,
    ...fields,
  };
}

it.each([
  [{ status: 'trial', endDate: '2027-01-13' }, 'Free trial', '5 days left, then Monthly'],
  [{ status: 'trial', endDate: '2027-01-09', willRenew: false }, 'Free trial', '1 day left'],
  [{ status: 'trial', endDate: TODAY }, 'Free trial', 'Ends today, then Monthly'],
  [{ endDate: '2027-02-01' }, 'Monthly plan', 'Renews Feb 1, 2027'],
  [{ endDate: '2027-02-01', willRenew: false }, 'Monthly plan', 'Ends Feb 1, 2027'],
])('summarizes %j as "%s, %s"', (fields, title, message) => {
  expect(summarizePlan(buildEntitlement(fields), TODAY)).toEqual({ title, message });
});

it.each([
  [{ endDate: '2027-02-01', isExpirationEstimated: true }, 'Renews automatically'],
  [{ endDate: '2027-02-01', isExpirationEstimated: true, willRenew: false }, 'Won’t renew'],
  [{ endDate: '2027-01-07' }, 'Renews automatically'],
  [{ endDate: '2027-01-07', status: 'trial' }, 'Renews automatically'],
])('omits the estimated or past date of %j', (fields, expected) => {
  expect(summarizePlan(buildEntitlement(fields), TODAY).message).toBe(expected);
});
