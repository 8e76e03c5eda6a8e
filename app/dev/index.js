import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { createSessionManager } from '../src/session/createSessionManager';
import { createBrowserServices } from './browser/createBrowserServices';
import { DevRoot } from './DevRoot';
import { createFakeBilling } from './fakeBilling';
import { getLaunchOptions } from './launchOptions';

const launchOptions = getLaunchOptions();
const createServices = launchOptions.isBrowser ? createBrowserServices : createDeviceServices;
const services = createServices({ apiUrl: launchOptions.apiUrl, billing: createFakeBilling() });
const sessionManager = createSessionManager(services);

function Root() {
  return <DevRoot {...launchOptions} services={services} sessionManager={sessionManager} />;
}

preventAutoHideAsync();
registerRootComponent(Root);
