import { Screen } from '../../components';

export function SetupScreen() {
  return <Screen title="Marguerite" hasBack={false} />;
}
