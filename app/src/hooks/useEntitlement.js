import { useContext } from 'react';
import { EntitlementContext } from '../context/EntitlementContext';

/** @returns {ReturnType<import('../domain/entitlement').evaluateEntitlements>} Never pending. */
export function useEntitlement() {
  return useContext(EntitlementContext);
}
