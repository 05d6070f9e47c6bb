import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppIcon } from './AppIcon';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** For a chip that opens a sheet of options instead of being one. */
  opensMenu?: boolean;
}

export function FilterChip({ label, isSelected, onPress, opensMenu }: FilterChipProps): ReactNode {
  const { colors } = useTheme();
  const color = isSelected ? 'primary' : 'text';
  return (
    <AppPressable
      role={opensMenu ? 'button' : 'radio'}
      aria-checked={opensMenu ? undefined : isSelected}
      onPress={onPress}
      style={[
        layout.tightRow,
        styles.chip,
        {
          backgroundColor: isSelected ? colors.primarySurface : colors.surface,
          borderColor: isSelected ? colors.primary : colors.border,
        },
      ]}
    >
      <AppText variant={isSelected ? 'bodyBold' : 'body'} color={color}>
        {label}
      </AppText>
      {opensMenu && <AppIcon name="chevron-down" size={14} color={color} />}
    </AppPressable>
  );
}

/** A row of chips that scrolls to the screen's edges. */
export function FilterChipRow({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  rowContent: { flexGrow: 1, gap: spacing.small, paddingHorizontal: spacing.gutter },
});
