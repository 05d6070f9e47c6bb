import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandHeader } from '../src/components/domain/auth/BrandHeader';
import { AppButton } from '../src/components/ui/AppButton';
import { EmptyPlaceholder } from '../src/components/ui/EmptyPlaceholder';
import { ScreenLayout } from '../src/components/ui/ScreenLayout';

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      footer={<AppButton label={t('errors.goHome')} onPress={() => router.replace('/')} />}
    >
      <BrandHeader />
      <EmptyPlaceholder
        icon="compass-outline"
        tone="neutral"
        title={t('errors.screenNotFound')}
        message={t('errors.screenNotFoundHint')}
      />
    </ScreenLayout>
  );
}
