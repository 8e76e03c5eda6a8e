import { unavailableBilling } from './unavailableBilling';

test.each(['getPlans', 'getEntitlement', 'startTrial', 'purchase', 'restore'])(
  '%s fails with billing_unavailable',
  async (method) => {
    await expect(unavailableBilling[method]()).rejects.toMatchObject({
      code: 'billing_unavailable',
    });
  },
);
