import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBiometricUnlock } from '../../../hooks/useBiometrics';
import { useConnection } from '../../../hooks/useConnection';
import { useCurrentStaff } from '../../../hooks/useSession';
import { AppButton } from '../../ui/AppButton';
import { InlineAlert } from '../../ui/InlineAlert';
import { ScreenLayout } from '../../ui/ScreenLayout';
import { BrandHeader } from './BrandHeader';
import { SignInForm } from './SignInForm';

export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const staff = useCurrentStaff();
  const isOffline = useConnection((connection) => connection.status !== 'online');
  const { failedPromptCount, isExhausted, promptUnlock } = useBiometricUnlock();
  const [prefersPassword, setPrefersPassword] = useState(false);

  if (isExhausted || prefersPassword) {
    return (
      <SignInForm
        defaultEmail={staff?.email}
        notice={isExhausted ? t('auth.biometricExhausted') : undefined}
      >
        {/* A password cannot be checked offline, so biometrics stay the only way in. */}
        {(isOffline || !isExhausted) && (
          <AppButton
            variant="secondary"
            icon="finger-print"
            label={t('auth.useBiometrics')}
            onPress={promptUnlock}
          />
        )}
      </SignInForm>
    );
  }
  return (
    <ScreenLayout
      footer={
        <>
          {failedPromptCount > 0 && (
            <InlineAlert tone="warning" title={t('auth.biometricFailed')} />
          )}
          <AppButton icon="finger-print" label={t('auth.unlock')} onPress={promptUnlock} />
          <AppButton
            variant="secondary"
            label={t('auth.usePassword')}
            onPress={() => setPrefersPassword(true)}
          />
        </>
      }
    >
      <View style={styles.centered}>
        <BrandHeader message={t('auth.lockedFor', { name: staff?.name })} />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: 'center' } });
