import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../ui/AppButton';
import { EmptyPlaceholder } from '../../ui/EmptyPlaceholder';
import { ScreenLayout } from '../../ui/ScreenLayout';
import { BrandHeader } from '../auth/BrandHeader';

export function RecoveryScreen({ onRetry }: { onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      footer={<AppButton icon="refresh" label={t('errors.recoveryAction')} onPress={onRetry} />}
    >
      <BrandHeader />
      <EmptyPlaceholder
        icon="construct-outline"
        tone="warning"
        title={t('errors.recoveryTitle')}
        message={t('errors.recoveryMessage')}
      />
    </ScreenLayout>
  );
}
