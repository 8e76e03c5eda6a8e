import { useErrorMessage } from '../hooks/useErrorMessage';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { Screen } from './Screen';

/**
 * Renders `children(data)` for a react-query result, or else its loading or error state.
 * Data survives a failed refetch, so that a form inside keeps what was typed.
 * When `children` renders the Screen itself, `screenTitle` gives those two states a Screen too.
 */
export function QueryView({ query, namespace, screenTitle, children }) {
  const getErrorMessage = useErrorMessage(namespace);
  if (query.data !== undefined) return children(query.data);

  const state = query.isError ? (
    <ErrorState message={getErrorMessage(query.error)} onRetry={() => query.refetch()} />
  ) : (
    <LoadingState />
  );
  return screenTitle === undefined ? state : <Screen title={screenTitle}>{state}</Screen>;
}
