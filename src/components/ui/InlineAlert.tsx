import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppButton, type ButtonAction } from './AppButton';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

export interface InlineAlertProps {
  tone: Tone;
  icon?: IconName;
  title: string;
  message?: string;
  action?: ButtonAction;
}

export function InlineAlert({
  tone,
  icon = 'alert-circle',
  title,
  message,
  action,
}: InlineAlertProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[layout.row, styles.alert, { backgroundColor: colors[background] }]}
    >
      <AppIcon name={icon} color={foreground} />
      <View style={layout.fill}>
        <AppText variant="label" color={foreground}>
          {title}
        </AppText>
        {!!message && (
          <AppText variant="caption" color={foreground}>
            {message}
          </AppText>
        )}
      </View>
      {action && (
        <View style={styles.action}>
          <AppButton {...action} variant="secondary" isCompact />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  alert: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.field,
  },
  action: { maxWidth: '45%', marginEnd: -spacing.small },
});
