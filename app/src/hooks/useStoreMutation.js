import { useMutation } from '@tanstack/react-query';
import { useStore } from '../context/StoreContext';

/**
 * Runs `write` in one transaction.
 * @param {(db: import('../db/openStore').Db, variables: any) => Promise<unknown>} write
 * @param {object} [options] Further `useMutation` options.
 */
export function useStoreMutation(write, options) {
  const store = useStore();
  return useMutation({
    mutationFn: (variables) => store.write((db) => write(db, variables)),
    ...options,
  });
}
