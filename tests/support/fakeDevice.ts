import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import appConfig from '../../app.json';
import { createFakePushService } from '../../dev/fakePushService';
import type { Cipher } from '../../src/adapters/cipher';
import type { DeviceServices } from '../../src/adapters/deviceServices';

const MEGABYTE = 1024 * 1024;
const IV_BYTES = 12;
const TAG_BYTES = 16;

const [, storageOptions] = appConfig.expo.plugins.find(([name]) =>
  name.includes('withAsyncStorageSize'),
);
const ANDROID_MAX_TOTAL_BYTES = storageOptions.sizeInMegabytes * MEGABYTE;
const ANDROID_MAX_VALUE_BYTES = 2 * MEGABYTE;

/** Enforces Android's AsyncStorage limits: an oversized value can be written but not read. */
function createInMemoryStorage() {
  const values = new Map<string, string>();
  const measureEntry = (key: string, value?: string) =>
    value === undefined ? 0 : Buffer.byteLength(key + value);
  let totalBytes = 0;
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    async getItem(key: string) {
      if (measureEntry(key, values.get(key)) > ANDROID_MAX_VALUE_BYTES)
        throw new Error('Row too big to fit into CursorWindow');
      return values.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      const newTotalBytes =
        totalBytes + measureEntry(key, value) - measureEntry(key, values.get(key));
      if (newTotalBytes > ANDROID_MAX_TOTAL_BYTES) throw new Error('database or disk is full');
      totalBytes = newTotalBytes;
      values.set(key, value);
    },
    async removeItem(key: string) {
      totalBytes -= measureEntry(key, values.get(key));
      values.delete(key);
    },
  };
}

const nodeCipher: Cipher = {
  generateUuid: randomUUID,
  generateKey: async () => randomBytes(32).toString('base64'),
  async encryptText(key, plaintext) {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv('aes-256-gcm', Buffer.from(key, 'base64'), iv);
    return Buffer.concat([
      iv,
      cipher.update(plaintext),
      cipher.final(),
      cipher.getAuthTag(),
    ]).toString('base64');
  },
  async decryptText(key, ciphertext) {
    const bytes = Buffer.from(ciphertext, 'base64');
    const decipher = createDecipheriv(
      'aes-256-gcm',
      Buffer.from(key, 'base64'),
      bytes.subarray(0, IV_BYTES),
    );
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    return Buffer.concat([
      decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]).toString();
  },
};

function createEventSource() {
  const listeners = new Set<(value: unknown) => void>();
  return {
    emit: (value?: unknown) => listeners.forEach((listener) => listener(value)),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

const doNothing = async () => undefined;

/** One phone's adapters. To script or observe one, use `jest.spyOn` on its method. */
export function createFakeDevice(apiUrl: string, httpTransport: DeviceServices['httpTransport']) {
  const bannerPresses = createEventSource();
  const pushService = createFakePushService();
  return {
    apiUrl,
    httpTransport,
    appLifecycle: { ...createEventSource(), isActive: () => true },
    backButton: { blockPresses: () => () => undefined },
    biometrics: { isEnrolled: async () => false, authenticate: async () => 'unavailable' },
    cipher: nodeCipher,
    dateTimePicker: { presentation: 'dialog', pickDateTime: async () => null },
    filePicker: { pickFile: async () => null, deleteLeftoverFiles: doNothing },
    fileSharing: { shareCsv: doNothing, sharePdf: doNothing, deleteLeftoverFiles: doNothing },
    keyValueStorage: createInMemoryStorage(),
    localization: { getLanguageTags: () => ['en-US'], applyLayoutDirection: doNothing },
    networkStatus: createEventSource(),
    scanFeedback: { playSignal: doNothing, keepScreenAwake: () => doNothing },
    secureStorage: createInMemoryStorage(),
    createPushService: () => pushService,
    systemAppearance: { setColorScheme: () => undefined },
    systemBanners: {
      requestPermission: doNothing,
      showBanner: doNothing,
      dismissBanners: doNothing,
      onPress: bannerPresses.onChange,
      pressBanner: bannerPresses.emit,
    },
    systemLinks: { openAppSettings: doNothing, openUrl: doNothing },
  } satisfies DeviceServices;
}
