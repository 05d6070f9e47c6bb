import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { hasArabicScript } from '../../i18n/bidi';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { getFontStyle, type TextVariant } from '../../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'start' | 'center' | 'end';
}

/** Alignment follows the app's language; reading order follows the text's own first letter. */
export function AppText({
  variant = 'body',
  color = 'text',
  align = 'start',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors, direction } = useTheme();

  const { children } = textProps;
  // DM Sans has no Arabic letters, so a name in Arabic script takes the Arabic font in every language.
  const isArabicScript =
    direction === 'rtl' || (typeof children === 'string' && hasArabicScript(children));
  return (
    <Text
      {...textProps}
      style={[
        getFontStyle(variant, isArabicScript),
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
