import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createDeviceServices } from '../src/adapters/deviceServices';
import { registerApp } from '../src/registerApp';
import { createBrowserServices } from './browser/browserServices';
import { PhoneFrame } from './browser/PhoneFrame';

const DEV_SERVER_PORT = 4000;

/** The dev server runs on the computer that serves the bundle, unless EXPO_PUBLIC_API_URL says otherwise. */
function getDevApiUrl(hostname = 'localhost'): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_SERVER_PORT}`;
}

if (Platform.OS === 'web') {
  registerApp(
    createBrowserServices(window.wufudPreview?.apiUrl ?? getDevApiUrl(window.location.hostname)),
    PhoneFrame,
  );
} else {
  registerApp(createDeviceServices(getDevApiUrl(Constants.expoConfig?.hostUri?.split(':')[0])));
}
