import { AppError } from '../domain/AppError';

async function rejectCall() {
  throw new AppError('billing_unavailable', 'This build has no store billing implementation.');
}

/** The Billing interface of a build that is connected to no store. */
export const unavailableBilling = {
  getEntitlement: rejectCall,
  startTrial: rejectCall,
  purchase: rejectCall,
  restore: rejectCall,
};
