import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppIcon, type IconName } from './AppIcon';
import { AppPressable } from './AppPressable';
import { CountBadge } from './CountBadge';

const VARIANTS = {
  outlined: { background: 'surface', border: 'border', foreground: 'text' },
  filled: { background: 'primary', border: 'primary', foreground: 'onPrimary' },
  plain: { background: 'surface', border: 'surface', foreground: 'textMuted' },
  onDark: { background: 'backdrop', border: 'onGradientTrack', foreground: 'onGradient' },
} as const;

export interface IconAction {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
}

interface IconButtonProps extends IconAction {
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  badgeCount = 0,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, border, foreground } = VARIANTS[variant];
  return (
    <AppPressable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background], borderColor: colors[border] }]}
    >
      <AppIcon name={icon} size={22} color={foreground} />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  badge: { position: 'absolute', top: -spacing.tight, end: -spacing.tight },
});
