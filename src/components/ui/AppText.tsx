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

const FIGURE_VARIANTS: TextVariant[] = ['headlineFigure', 'figure', 'code'];

export function AppText({
  variant = 'body',
  color = 'text',
  align = 'start',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors, direction } = useTheme();
  const writingDirection = FIGURE_VARIANTS.includes(variant) ? 'ltr' : direction;
  return (
    <Text
      {...textProps}
      style={[
        getFontStyle(variant, direction === 'rtl'),
        { color: colors[color], textAlign: align, writingDirection },
        style,
      ]}
    />
  );
}
