import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { radii } from '../../theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1; NaN, the result of 0 / 0, shows as empty. */
  progress: number;
  isOnGradient?: boolean;
}

/** Hidden from screen readers: the figures beside it say the same. */
export function ProgressBar({ progress, isOnGradient }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.min(progress || 0, 1) * 100;
  return (
    <View
      aria-hidden
      style={[
        styles.bar,
        { backgroundColor: isOnGradient ? colors.onGradientTrack : colors.surfaceMuted },
      ]}
    >
      <View
        style={[
          styles.bar,
          {
            width: `${percent}%`,
            backgroundColor: isOnGradient ? colors.onGradient : colors.primary,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 7, borderRadius: radii.pill } });
