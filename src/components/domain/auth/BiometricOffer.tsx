import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBiometricSetting } from '../../../hooks/useBiometrics';
import { AppButton } from '../../ui/AppButton';
import { AppText } from '../../ui/AppText';
import { ModalSheet } from '../../ui/ModalSheet';

/** Offers biometric unlock once per staff member and phone. */
export function BiometricOffer(): ReactNode {
  const { t } = useTranslation();
  const { isEnrolled, isEnabled, setEnabled } = useBiometricSetting();
  if (!isEnrolled || isEnabled !== undefined) return null;
  return (
    <ModalSheet title={t('auth.biometricOfferTitle')} onClose={() => void setEnabled(false)}>
      <AppText color="textMuted">{t('auth.biometricOfferMessage')}</AppText>
      <AppButton icon="finger-print" label={t('auth.turnOn')} onPress={() => setEnabled(true)} />
      <AppButton variant="secondary" label={t('auth.notNow')} onPress={() => setEnabled(false)} />
    </ModalSheet>
  );
}
