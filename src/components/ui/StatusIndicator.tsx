import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../theme/tokens';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

export interface StatusAppearance {
  icon: IconName;
  tone: Tone;
}

/** A status is always an icon and a word, never a colour alone. */
export function StatusIndicator({
  icon,
  tone,
  label,
}: StatusAppearance & { label: string }): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      <AppIcon name={icon} size={14} color={foreground} />
      <AppText
        variant="smallBold"
        color={foreground}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={layout.shrink}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.tight,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tight,
    borderRadius: radii.pill,
  },
});
