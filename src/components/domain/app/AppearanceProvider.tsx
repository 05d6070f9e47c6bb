import { DarkTheme, DefaultTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { isRtlLanguage } from '../../../domain/preferences';
import { useAppServices } from '../../../hooks/useAppServices';
import { usePreference } from '../../../hooks/usePreferences';
import { createI18n } from '../../../i18n/createI18n';
import { darkColors, lightColors } from '../../../theme/colors';
import { layout } from '../../../theme/layout';
import { ThemeContext, type Theme } from '../../../theme/theme';
import { ToastProvider } from '../../ui/Toast';

/** Applies the language and theme preferences to the app, its navigators and the system's views. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const { systemAppearance } = useAppServices().device;
  const language = usePreference('language');
  const themePreference = usePreference('theme');
  const systemColorScheme = useColorScheme();
  const isDark = (themePreference === 'system' ? systemColorScheme : themePreference) === 'dark';
  const colors = isDark ? darkColors : lightColors;
  const direction = isRtlLanguage(language) ? 'rtl' : 'ltr';

  const i18n = useMemo(() => createI18n(language), [language]);
  const theme = useMemo<Theme>(() => ({ colors, isDark, direction }), [colors, isDark, direction]);
  const baseNavigationTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationColors = { ...baseNavigationTheme.colors, background: colors.background };

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  useEffect(() => {
    systemAppearance.setColorScheme(themePreference === 'system' ? 'auto' : themePreference);
  }, [systemAppearance, themePreference]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <ThemeProvider value={{ ...baseNavigationTheme, colors: navigationColors }}>
          <LocaleProvider direction={direction}>
            <GestureHandlerRootView
              style={[layout.fill, { direction, backgroundColor: colors.background }]}
            >
              <StatusBar style={isDark ? 'light' : 'dark'} />
              <ToastProvider>{children}</ToastProvider>
            </GestureHandlerRootView>
          </LocaleProvider>
        </ThemeProvider>
      </ThemeContext>
    </I18nextProvider>
  );
}
