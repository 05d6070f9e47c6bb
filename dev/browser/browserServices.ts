import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import zxingReaderWasm from 'zxing-wasm/reader/zxing_reader.wasm';
import { createDeviceServices, type DeviceServices } from '../../src/adapters/deviceServices';
import { createBrowserBanners } from './browserBanners';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFilePicker, browserFileSharing } from './browserFiles';
import { browserStorage } from './browserStorage';

/** Gives expo-camera a decoder whose WebAssembly comes from the bundle instead of a CDN. */
function installBarcodeDetector(): void {
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(zxingReaderWasm).uri } });
  Object.assign(window, { BarcodeDetector });
}

/** The phone's adapters, with a stand-in for each one that cannot run in a browser. */
export function createBrowserServices(apiUrl: string): DeviceServices {
  installBarcodeDetector();
  const deviceServices = createDeviceServices(apiUrl);
  return {
    ...deviceServices,
    backButton: { blockPresses: () => () => undefined },
    biometrics: {
      isEnrolled: () => Promise.resolve(window.wufudPreview?.isBiometricsEnrolled ?? true),
      authenticate: ({ promptMessage }) =>
        Promise.resolve(
          window.confirm(`${promptMessage}\nPreview: OK is a match, Cancel is a failure.`)
            ? 'succeeded'
            : 'failed',
        ),
    },
    dateTimePicker: { presentation: 'inline', InlinePicker: BrowserDateTimePicker },
    filePicker: browserFilePicker,
    fileSharing: browserFileSharing,
    // PhoneFrame changes the direction without a reload.
    localization: { ...deviceServices.localization, applyLayoutDirection: () => Promise.resolve() },
    networkStatus: {
      onChange(listener) {
        const controller = new AbortController();
        for (const eventName of ['online', 'offline'])
          window.addEventListener(eventName, listener, { signal: controller.signal });
        return () => controller.abort();
      },
    },
    keyValueStorage: browserStorage,
    secureStorage: browserStorage,
    systemAppearance: {
      setColorScheme(colorScheme) {
        document.documentElement.style.colorScheme =
          colorScheme === 'auto' ? 'light dark' : colorScheme;
      },
    },
    systemBanners: createBrowserBanners(),
    systemLinks: {
      ...deviceServices.systemLinks,
      openAppSettings: () =>
        Promise.resolve(window.alert("Preview: a phone opens the app's settings here.")),
    },
  };
}
