import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import { databases } from './databases';
import { datePicker } from './datePicker/datePicker';
import { files } from './files';
import { haptics } from './haptics';
import { createHttpClient } from './httpClient';
import { imagePicker } from './imagePicker';
import { imageStore } from './imageStore';
import { lifecycle } from './lifecycle';
import { locale } from './locale';
import { notifications } from './notifications';
import { printer } from './printer';
import { sharing } from './sharing';
import { openSocket } from './socket';
import { textReader } from './textReader';
import { tokenStore } from './tokenStore';

/** Everything that the app needs from a phone and from the network. */
export function createDeviceServices({ apiUrl, billing }) {
  return {
    billing,
    clock: { now: () => Date.now() },
    createId: () => randomUUID(),
    databases,
    datePicker,
    files,
    haptics,
    httpClient: createHttpClient(apiUrl),
    imagePicker,
    imageStore,
    lifecycle,
    locale,
    notifications,
    openSocket: (token) => openSocket(apiUrl, token),
    preferences: AsyncStorage,
    printer,
    sharing,
    systemSettings: { open: () => Linking.openSettings() },
    textReader,
    tokenStore,
  };
}
