import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BiometricResult } from '../adapters/biometrics';
import { useAppServices } from './useAppServices';
import { useConnection } from './useConnection';
import { usePreference, useUpdatePreferences } from './usePreferences';
import { useCurrentStaff } from './useSession';

const MAX_FAILED_PROMPTS = 3;

function useBiometricPrompt(): () => Promise<BiometricResult> {
  const { t } = useTranslation();
  const { biometrics } = useAppServices().device;
  return () =>
    biometrics.authenticate({
      promptMessage: t('auth.biometricPrompt'),
      cancelLabel: t('common.cancel'),
    });
}

interface BiometricSetting {
  isEnrolled: boolean;
  /** Undefined until this staff member has answered the offer on this phone. */
  isEnabled: boolean | undefined;
  /** Enabling takes one successful prompt, so that nobody finds out offline that it cannot work. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
}

export function useBiometricSetting(): BiometricSetting {
  const { biometrics } = useAppServices().device;
  const staffId = useCurrentStaff()?.id ?? '';
  const isForeground = useConnection((connection) => connection.isForeground);
  const biometricUnlockByStaffId = usePreference('biometricUnlockByStaffId');
  const showPrompt = useBiometricPrompt();
  const updatePreferences = useUpdatePreferences();
  const { data: isEnrolled = false } = useQuery({
    queryKey: ['biometricEnrollment'],
    queryFn: biometrics.isEnrolled,
    enabled: isForeground,
  });
  return {
    isEnrolled,
    isEnabled: biometricUnlockByStaffId[staffId],
    async setEnabled(isEnabled) {
      if (isEnabled && (await showPrompt()) !== 'succeeded') return;
      updatePreferences({
        biometricUnlockByStaffId: { ...biometricUnlockByStaffId, [staffId]: isEnabled },
      });
    },
  };
}

interface BiometricUnlock {
  failedPromptCount: number;
  /** True after three unsuccessful prompts, or once biometrics are locked out or unavailable. */
  isExhausted: boolean;
  promptUnlock: () => Promise<void>;
}

/** Prompts once when the app is first in the foreground, and then on each `promptUnlock`. */
export function useBiometricUnlock(): BiometricUnlock {
  const { session } = useAppServices();
  const showPrompt = useBiometricPrompt();
  const isForeground = useConnection((connection) => connection.isForeground);
  const [failedPromptCount, setFailedPromptCount] = useState(0);
  const promptStateRef = useRef<'initial' | 'open' | 'closed'>('initial');

  async function promptUnlock(): Promise<void> {
    if (promptStateRef.current === 'open') return;
    promptStateRef.current = 'open';
    const result = await showPrompt();
    promptStateRef.current = 'closed';
    if (result === 'succeeded') session.unlockSession();
    else setFailedPromptCount((count) => (result === 'failed' ? count + 1 : MAX_FAILED_PROMPTS));
  }

  const promptOnce = useEffectEvent(() => {
    if (promptStateRef.current === 'initial') void promptUnlock();
  });
  useEffect(() => {
    if (isForeground) promptOnce();
  }, [isForeground]);

  return { failedPromptCount, isExhausted: failedPromptCount >= MAX_FAILED_PROMPTS, promptUnlock };
}
