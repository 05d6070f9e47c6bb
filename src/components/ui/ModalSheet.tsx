import {
  createContext,
  use,
  useCallback,
  useId,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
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

/** Adds or updates the nested sheet `id`, or removes it if `props` is null. */
type SetNestedSheet = (id: string, props: ModalSheetProps | null) => void;

const SheetHostContext = createContext<SetNestedSheet | null>(null);

function SheetLayer({
  title,
  onClose,
  isTall,
  isScrollable = true,
  isCovered,
  children,
}: ModalSheetProps & { isCovered: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors, direction } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View aria-hidden={isCovered} style={StyleSheet.absoluteFill}>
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
            {
              backgroundColor: colors.background,
              borderColor: colors.border,
              paddingBottom: insets.bottom + spacing.gutter,
            },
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
    </View>
  );
}

/** Draws a sheet and those nested in it in one native modal: iOS can freeze if two close together. */
function SheetHost(props: ModalSheetProps): ReactNode {
  const hostId = useId();
  const isHidden = use(ModalsHiddenContext);
  const [nestedSheets, setNestedSheets] = useState(new Map<string, ModalSheetProps>());
  const setNestedSheet = useCallback<SetNestedSheet>((id, sheetProps) => {
    setNestedSheets((currentSheets) => {
      const updatedSheets = new Map(currentSheets);
      if (sheetProps) updatedSheets.set(id, sheetProps);
      else updatedSheets.delete(id);
      return updatedSheets;
    });
  }, []);
  const sheets: [string, ModalSheetProps][] = [[hostId, props], ...nestedSheets];
  const topSheet = [...nestedSheets.values()].at(-1) ?? props;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={!isHidden}
      onRequestClose={topSheet.onClose}
    >
      <SheetHostContext value={setNestedSheet}>
        {sheets.map(([id, sheet]) => (
          <SheetLayer key={id} {...sheet} isCovered={sheet !== topSheet} />
        ))}
      </SheetHostContext>
    </Modal>
  );
}

/**
 * Open while mounted. Inside another sheet, it is drawn over that sheet one commit later, so keep a
 * text field's state in a component within `children`: a delayed `value` would reset the caret.
 */
export function ModalSheet(props: ModalSheetProps): ReactNode {
  const id = useId();
  const setNestedSheet = use(SheetHostContext);
  useLayoutEffect(() => setNestedSheet?.(id, props), [setNestedSheet, id, props]);
  useLayoutEffect(() => () => setNestedSheet?.(id, null), [setNestedSheet, id]);
  return setNestedSheet ? null : <SheetHost {...props} />;
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxSheetWidth,
    gap: spacing.gap,
    padding: spacing.gutter,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
