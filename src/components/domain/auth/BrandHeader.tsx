import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import logoImage from '../../../../assets/logo.png';
import { spacing } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';

export function BrandHeader({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Image aria-hidden source={logoImage} style={styles.logo} />
      <AppText role="heading" variant="display">
        {t('common.appName')}
      </AppText>
      <AppText color="textMuted" align="center">
        {message ?? t('auth.tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.small, paddingVertical: spacing.section },
  logo: { width: 96, height: 96 },
});
