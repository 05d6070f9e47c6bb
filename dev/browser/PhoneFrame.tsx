import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRtlLanguage } from '../../src/domain/preferences';
import { usePreference } from '../../src/hooks/usePreferences';
import { sizes } from '../../src/theme/tokens';

/** Limits the preview to a phone's width, and gives the browser the app's language and direction. */
export function PhoneFrame({ children }: PropsWithChildren): ReactNode {
  const lang = usePreference('language');
  const dir = isRtlLanguage(lang) ? 'rtl' : 'ltr';

  useEffect(() => {
    Object.assign(document.documentElement, { lang, dir });
  }, [lang, dir]);

  // react-native-web resolves `start` and `end` styles from `dir`, which React Native's types lack.
  return (
    <View {...{ dir }} style={styles.frame}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxSheetWidth,
    marginHorizontal: 'auto',
    overflow: 'hidden',
  },
});
