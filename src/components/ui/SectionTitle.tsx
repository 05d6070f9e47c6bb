import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { hasArabicScript } from '../../i18n/bidi';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }): ReactNode {
  const { direction } = useTheme();
  // Letter-spacing would break the joins of Arabic script.
  const isLatin = direction === 'ltr' && !hasArabicScript(title);
  return (
    <AppText
      role="heading"
      variant={isLatin ? 'smallBold' : 'captionBold'}
      color="textMuted"
      style={[styles.title, isLatin && styles.latin]}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.small },
  latin: { textTransform: 'uppercase', letterSpacing: 0.8 },
});
