import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { AppPressable } from './AppPressable';

interface SurfaceCardProps extends PropsWithChildren {
  onPress?: () => void;
  /** Defined only for a card that is one of several choices. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SurfaceCard({ children, onPress, isSelected, style }: SurfaceCardProps): ReactNode {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: isSelected ? colors.primary : colors.border },
    isSelected && styles.selected,
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <AppPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={cardStyle}
    >
      {children}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap, padding: spacing.gutter, borderRadius: radii.card, borderWidth: 1 },
  selected: { borderWidth: 2, padding: spacing.gutter - 1 },
});
