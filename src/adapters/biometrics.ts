import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';

/** `unavailable` covers a lockout and every error after which another prompt cannot succeed. */
export type BiometricResult = 'succeeded' | 'failed' | 'unavailable';

interface BiometricLabels {
  promptMessage: string;
  cancelLabel: string;
}

export interface Biometrics {
  isEnrolled: () => Promise<boolean>;
  /** Shows one system prompt, inside which the system may allow several tries. */
  authenticate: (labels: BiometricLabels) => Promise<BiometricResult>;
}

const RETRYABLE_ERRORS = [
  'authentication_failed',
  'user_cancel',
  'system_cancel',
  'app_cancel',
  'timeout',
  'unable_to_process',
];

export const deviceBiometrics: Biometrics = {
  isEnrolled: async () => (await hasHardwareAsync()) && isEnrolledAsync(),
  async authenticate(labels) {
    try {
      // Without disableDeviceFallback the PIN of a shared phone would count as success.
      const result = await authenticateAsync({
        ...labels,
        fallbackLabel: '',
        disableDeviceFallback: true,
      });
      if (result.success) return 'succeeded';
      return RETRYABLE_ERRORS.includes(result.error) ? 'failed' : 'unavailable';
    } catch {
      return 'unavailable';
    }
  },
};
