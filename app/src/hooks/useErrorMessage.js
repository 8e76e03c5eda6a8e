import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Returns `getErrorMessage(error)`: the text of `errors.<error.code>` in `namespace` or in `common`,
 * with `error.details` as its placeholders. An error without a known code gets a general message.
 */
export function useErrorMessage(namespace = 'common') {
  const { t } = useTranslation(namespace);
  return useCallback(
    (error) =>
      t([`errors.${error?.code}`, 'errors.unknown'], {
        count: error?.details?.count,
        replace: error?.details,
      }),
    [t],
  );
}
