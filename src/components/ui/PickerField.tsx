import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { layout } from '../../theme/layout';
import { sizes, spacing } from '../../theme/tokens';
import { AppIcon, type IconName } from './AppIcon';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { FieldBox, FieldFrame, type FieldLabels } from './FieldFrame';
import { IconButton } from './IconButton';

export interface PickerFieldProps extends FieldLabels {
  /** Null shows `placeholder`. */
  valueText: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  /** Makes the field optional: a clear button shows while it has a value. */
  onClear?: () => void;
}

/** A field whose value is chosen in a sheet or dialog that `onPress` opens. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  onPress,
  onClear,
  ...labels
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const shownText = valueText ?? placeholder ?? t('common.choose');
  const showsClearButton = onClear !== undefined && valueText !== null;

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...labels}>
      <FieldBox icon={icon} hasError={!!labels.error}>
        <AppPressable
          aria-label={`${labels.label}: ${shownText}`}
          onPress={handlePress}
          style={[layout.row, styles.value]}
        >
          <AppText
            variant="input"
            color={valueText === null ? 'textMuted' : 'text'}
            style={layout.fill}
          >
            {shownText}
          </AppText>
          {!showsClearButton && <AppIcon name="chevron-down" size={18} color="textMuted" />}
        </AppPressable>
        {showsClearButton && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('common.clearField', { field: labels.label })}
            onPress={onClear}
          />
        )}
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, minHeight: sizes.field - 2, paddingEnd: spacing.gap },
});
