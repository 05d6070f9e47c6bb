import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasArabicScript } from '../../i18n/bidi';
import { TONES, type Tone } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { MAX_COMPACT_FONT_SCALE, radii, sizes } from '../../theme/tokens';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** Shows this person's initials instead of `icon`, unless the name is in Arabic script. */
  personName?: string;
}

function getInitials(name: string): string {
  return name
    .split(' ', 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

export function IconTile({ icon, tone = 'primary', personName }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[background] }]}>
      {personName && !hasArabicScript(personName) ? (
        <AppText variant="label" color={foreground} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {getInitials(personName)}
        </AppText>
      ) : (
        <AppIcon name={icon} color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.icon,
  },
});
