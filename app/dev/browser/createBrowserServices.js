import { createDeviceServices } from '../../src/services/createDeviceServices';
import { getSocketUrl } from '../../src/services/socket';
import { browserImageStore } from '../browserImageStore';
import { createFakeNotifications } from '../fakeNotifications';
import { textReader } from '../ocr/textReader';
import { BrowserPicker } from './BrowserPicker';
import { createDocumentServices } from './createDocumentServices';
import { imagePicker } from './imagePicker';
import { tokenStore } from './tokenStore';

/** The device services, with a stand-in for each one that a browser lacks. */
export function createBrowserServices({ apiUrl, billing }) {
  const { files, printer, sharing } = createDocumentServices();
  // `?notifications=denied` refuses the permission prompt.
  const permissionAnswer =
    new URLSearchParams(window.location.search).get('notifications') ?? undefined;
  return {
    ...createDeviceServices({ apiUrl, billing }),
    datePicker: BrowserPicker,
    files,
    imagePicker,
    imageStore: browserImageStore,
    notifications: createFakeNotifications({ permissionAnswer }),
    // A browser cannot set headers on a WebSocket.
    openSocket: (token) => new WebSocket(`${getSocketUrl(apiUrl)}?token=${token}`),
    printer,
    sharing,
    systemSettings: { open: async () => window.alert('A phone opens its settings here.') },
    textReader,
    tokenStore,
  };
}
