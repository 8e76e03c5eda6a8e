import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/StoreContext';
import { toDateString } from '../domain/calendar';

const CHECK_INTERVAL_MS = 60_000;

/** Returns today's date, and renders again when it changes, also after a night in the background. */
export function useToday() {
  const { clock } = useStore();
  const { lifecycle } = useServices();
  const subscribe = useCallback(
    (listener) => {
      const intervalId = setInterval(listener, CHECK_INTERVAL_MS);
      const unsubscribe = lifecycle.onForeground(listener);
      return () => {
        clearInterval(intervalId);
        unsubscribe();
      };
    },
    [lifecycle],
  );
  return useSyncExternalStore(subscribe, () => toDateString(clock.getTime()));
}
