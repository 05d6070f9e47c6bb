import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { ScreenFooter } from './ScreenFooter';
import { useRefreshControl } from './useRefreshControl';

export interface ScreenLayoutProps extends PropsWithChildren {
  header?: ReactNode;
  footer?: ReactNode;
  /** False if `children` hold their own list. */
  isScrollable?: boolean;
  /** The tab bar already keeps clear of the home bar. */
  isTabScreen?: boolean;
  onRefresh?: () => Promise<unknown>;
}

export function ScreenLayout({
  header,
  footer,
  isScrollable = true,
  isTabScreen,
  onRefresh,
  children,
}: ScreenLayoutProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = isTabScreen || footer ? 0 : insets.bottom;
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      <View style={styles.header}>{header}</View>
      <View style={[layout.fill, { paddingBottom: bottomInset }]}>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, styles.scrollContent]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[layout.fill, styles.content]}>{children}</View>
        )}
      </View>
      {!!footer && <ScreenFooter>{footer}</ScreenFooter>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.medium,
    paddingBottom: spacing.gap,
  },
  content: { gap: spacing.gap, paddingHorizontal: spacing.gutter },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.gutter },
});
