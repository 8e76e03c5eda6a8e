import { LoadingState, Screen } from '../../components';

export function LoadingScreen() {
  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}
