import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { radii } from '../../theme/tokens';
import { AppButton, type ButtonAction } from './AppButton';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { SurfaceCard } from './SurfaceCard';

export interface EmptyPlaceholderProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonAction;
}

export function EmptyPlaceholder({
  icon,
  tone = 'primary',
  title,
  message,
  action,
}: EmptyPlaceholderProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SurfaceCard style={styles.card}>
      <View style={[styles.iconCircle, { backgroundColor: colors[TONES[tone].background] }]}>
        <AppIcon name={icon} size={32} color={TONES[tone].foreground} />
      </View>
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      {!!message && (
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      )}
      {action && <AppButton {...action} variant="secondary" isCompact />}
    </SurfaceCard>
  );
}

export function NoMatchPlaceholder(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyPlaceholder
      icon="search-outline"
      tone="neutral"
      title={t('common.noMatch')}
      message={t('common.noMatchHint')}
    />
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: 32 },
  iconCircle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
