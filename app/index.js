import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './src/App';
import { parseReleaseApiUrl } from './src/services/apiUrl';
import { createDeviceServices } from './src/services/createDeviceServices';
import { unavailableBilling } from './src/services/unavailableBilling';
import { createSessionManager } from './src/session/createSessionManager';

const services = createDeviceServices({
  apiUrl: parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL),
  billing: unavailableBilling,
});
const sessionManager = createSessionManager(services);

function Root() {
  return <App services={services} sessionManager={sessionManager} />;
}

preventAutoHideAsync();
registerRootComponent(Root);
