import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** True while the app is locked. A native modal would otherwise stay above the lock screen. */
export const ModalsHiddenContext = createContext(false);

interface ModalSheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Takes the full height, so that a filtered list does not resize the sheet. */
  isTall?: boolean;
  /** False if `children` hold their own list. */
  isScrollable?: boolean;
}

/** Open while mounted. iOS shows one modal per parent: mount a second sheet inside the first. */
export function ModalSheet({
  title,
  onClose,
  isTall,
  isScrollable = true,
  children,
}: ModalSheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors, direction } = useTheme();
  const insets = useSafeAreaInsets();
  const isHidden = use(ModalsHiddenContext);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={!isHidden}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          { direction, backgroundColor: colors.backdrop, paddingTop: insets.top + spacing.section },
        ]}
      >
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.sheet,
            isTall && layout.fill,
            { backgroundColor: colors.background, paddingBottom: insets.bottom + spacing.gutter },
          ]}
        >
          <View style={layout.row}>
            <AppText role="heading" variant="heading" style={layout.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.column}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxSheetWidth,
    gap: spacing.gap,
    padding: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
