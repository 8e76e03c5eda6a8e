import { randomUUID } from 'node:crypto';
import { createFakeBilling } from '../dev/fakeBilling';
import { createFakeNotifications } from '../dev/fakeNotifications';
import { createFakeImageStore } from './fakeImageStore';
import { createFakeTextReader } from './fakeTextReader';
import { createFakeDatabases } from './fakes/createFakeDatabases';
import { createFakeDatePicker } from './fakes/createFakeDatePicker';
import { createFakeDocumentServices } from './fakes/createFakeDocumentServices';
import { createFakeLifecycle } from './fakes/createFakeLifecycle';
import { createFakePreferences, createFakeTokenStore } from './fakes/createFakeStorage';

/** The services of one phone connected to `server`. `setOnline(isOnline)` switches its network. */
export function createTestServices({ server, clock, language = 'en' }) {
  const network = server.connectDevice();
  const lifecycle = createFakeLifecycle();
  const { files, printer, sharing } = createFakeDocumentServices();

  return {
    billing: createFakeBilling(clock),
    clock,
    createId: () => randomUUID(),
    databases: createFakeDatabases(),
    datePicker: createFakeDatePicker(),
    files,
    haptics: { notifySuccess: jest.fn(), notifySelection: jest.fn() },
    httpClient: network.httpClient,
    imagePicker: { takePhoto: jest.fn(async () => null), pickPhotos: jest.fn(async () => []) },
    imageStore: createFakeImageStore(),
    lifecycle,
    locale: { getLanguageCodes: () => [language], getRegionCode: () => 'FR' },
    notifications: createFakeNotifications(),
    openSocket: network.openSocket,
    preferences: createFakePreferences(),
    printer,
    sharing,
    systemSettings: { open: jest.fn() },
    textReader: createFakeTextReader(),
    tokenStore: createFakeTokenStore(),

    setOnline(isOnline) {
      network.setOnline(isOnline);
      if (isOnline) lifecycle.emitReconnect();
    },
  };
}
