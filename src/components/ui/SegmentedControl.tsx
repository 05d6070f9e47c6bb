import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import type { Option } from './OptionSheet';

export interface SegmentedControlProps<TValue extends string> {
  options: readonly Option<TValue>[];
  value: TValue | null;
  onChange: (value: TValue) => void;
}

export function SegmentedControl<TValue extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<TValue>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors.surface }]}>
              <AppText variant="label" color={isSelected ? 'primary' : 'textMuted'} align="center">
                {option.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.sheet },
  segment: { flex: 1, minHeight: 46, padding: spacing.tight },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.tight,
    borderRadius: radii.card,
  },
});
