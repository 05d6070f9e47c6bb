import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { useTheme } from '../../../theme/theme';
import { getFontStyle } from '../../../theme/typography';

export function useChartTheme(): CartesianChartTheme {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = getFontStyle('code', false);
  return {
    background: colors.surface,
    plotBackground: colors.surface,
    text: colors.text,
    mutedText: colors.text,
    series: [colors.primary],
    typography: { fontFamily, axisLabelSize: fontSize },
  };
}

/** The charts draw only left to right. Screen readers get the labelled counts beside them instead. */
export function ChartFrame({ children }: PropsWithChildren): ReactNode {
  return (
    <View aria-hidden style={{ direction: 'ltr', pointerEvents: 'none' }}>
      {children}
    </View>
  );
}
