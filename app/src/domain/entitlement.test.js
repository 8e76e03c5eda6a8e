import { evaluateEntitlements, NO_ENTITLEMENT } from './entitlement';

const NOW = new Date(2027, 3, 10, 15).getTime();
const DAY_MS = 24 * 60 * 60 * 1000;

function evaluateFieldSets(...fieldSets) {
  const entitlements = fieldSets.map((fields) => ({ ...NO_ENTITLEMENT, premium: true, ...fields }));
  return evaluateEntitlements(entitlements, NOW);
}

test.each([
  ['no record', [], 'free', false],
  ['a running trial', [{ trialEndsAt: NOW + 1 }], 'trial', true],
  ['a trial at its end time', [{ trialEndsAt: NOW }], 'trialEnded', false],
  ['a plan bought after a trial', [{ trialEndsAt: 1, expiresAt: NOW + 1 }], 'subscribed', true],
  ['a plan past its end time', [{ expiresAt: NOW - 1 }], 'expired', false],
  ['a revoked plan', [{ premium: false, expiresAt: NOW + 1 }], 'expired', false],
  ['premium with no end date', [{}], 'subscribed', true],
])('%s gives its status', (_name, fieldSets, status, isPremium) => {
  expect(evaluateFieldSets(...fieldSets)).toMatchObject({ status, isPremium });
});

test('the latest end date among devices applies', () => {
  const result = evaluateFieldSets({ trialEndsAt: NOW + DAY_MS }, { expiresAt: NOW + 9 * DAY_MS });

  expect(result).toMatchObject({ status: 'subscribed', remainingDayCount: 9 });
});

test('a lapsed device does not lock an account that another device pays for', () => {
  expect(
    evaluateFieldSets({ premium: false, expiresAt: NOW - 1 }, { expiresAt: NOW + 1 }).isPremium,
  ).toBe(true);
});
