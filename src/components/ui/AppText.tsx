import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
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

  return (
    <Text
      {...textProps}
      style={[
        getFontStyle(variant, direction === 'rtl'),
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
