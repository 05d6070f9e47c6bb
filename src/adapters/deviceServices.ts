import { getAdapter, type AxiosAdapter } from 'axios';
import { deviceAppLifecycle, type AppLifecycle } from './appLifecycle';
import { deviceBackButton, type BackButton } from './backButton';
import { deviceBiometrics, type Biometrics } from './biometrics';
import { deviceCipher, type Cipher } from './cipher';
import { deviceDateTimePicker, type DateTimePicker } from './dateTimePicker';
import { deviceFilePicker, type FilePicker } from './filePicker';
import { deviceFileSharing, type FileSharing } from './fileSharing';
import { deviceKeyValueStorage, type KeyValueStorage } from './keyValueStorage';
import { deviceLocalization, type Localization } from './localization';
import { createDeviceNetworkStatus, type NetworkStatus } from './networkStatus';
import { createSocketPushService, type PushService } from './pushService';
import { createDeviceScanFeedback, type ScanFeedback } from './scanFeedback';
import { deviceSecureStorage, type SecureStorage } from './secureStorage';
import { deviceSystemAppearance, type SystemAppearance } from './systemAppearance';
import { deviceSystemBanners, type SystemBanners } from './systemBanners';
import { deviceSystemLinks, type SystemLinks } from './systemLinks';

/** Everything that the app needs from the phone. An entry point or a test supplies it. */
export interface DeviceServices {
  apiUrl: string;
  httpTransport: AxiosAdapter;
  appLifecycle: AppLifecycle;
  backButton: BackButton;
  biometrics: Biometrics;
  cipher: Cipher;
  dateTimePicker: DateTimePicker;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  keyValueStorage: KeyValueStorage;
  localization: Localization;
  networkStatus: NetworkStatus;
  scanFeedback: ScanFeedback;
  secureStorage: SecureStorage;
  systemAppearance: SystemAppearance;
  systemBanners: SystemBanners;
  systemLinks: SystemLinks;
  createPushService: (getSessionToken: () => string | null) => PushService;
}

export function createDeviceServices(apiUrl: string): DeviceServices {
  return {
    apiUrl,
    httpTransport: getAdapter('xhr'),
    appLifecycle: deviceAppLifecycle,
    backButton: deviceBackButton,
    biometrics: deviceBiometrics,
    cipher: deviceCipher,
    dateTimePicker: deviceDateTimePicker,
    filePicker: deviceFilePicker,
    fileSharing: deviceFileSharing,
    keyValueStorage: deviceKeyValueStorage,
    localization: deviceLocalization,
    networkStatus: createDeviceNetworkStatus(apiUrl),
    scanFeedback: createDeviceScanFeedback(),
    secureStorage: deviceSecureStorage,
    systemAppearance: deviceSystemAppearance,
    systemBanners: deviceSystemBanners,
    systemLinks: deviceSystemLinks,
    createPushService: (getSessionToken) => createSocketPushService(apiUrl, getSessionToken),
  };
}
