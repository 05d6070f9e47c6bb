import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme/theme';
import { sizes, spacing } from '../../theme/tokens';
import { getFontStyle } from '../../theme/typography';
import type { IconName } from './AppIcon';
import { FieldBox, FieldFrame, type FieldLabels } from './FieldFrame';
import { IconButton } from './IconButton';

export interface TextFieldProps extends Omit<TextInputProps, 'style'>, FieldLabels {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  icon?: IconName;
  /** `code` and `latin` stay left-to-right and are never autocorrected; `code` is also monospaced. */
  contentKind?: 'text' | 'latin' | 'code';
  /** Shows a clear button while the field holds text. */
  isClearable?: boolean;
}

const INPUT_PROPS_BY_CONTENT_KIND = {
  text: {},
  latin: { autoCorrect: false, autoCapitalize: 'none' },
  code: { autoCorrect: false, autoCapitalize: 'characters', autoComplete: 'off' },
} as const;

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  contentKind = 'text',
  isClearable,
  secureTextEntry,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, direction, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isRtl = direction === 'rtl';
  // A line height misplaces the text of a single-line input on iOS.
  const { fontFamily, fontSize } = getFontStyle(
    contentKind === 'code' && inputProps.value ? 'code' : 'input',
    isRtl,
  );

  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <FieldBox icon={icon} hasError={!!error} isFocused={isFocused}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...INPUT_PROPS_BY_CONTENT_KIND[contentKind]}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            // Unlike Text, TextInput does not swap left and right in RTL.
            { fontFamily, fontSize, color: colors.text, textAlign: isRtl ? 'right' : 'left' },
            contentKind !== 'text' && styles.leftToRight,
          ]}
        />
        {secureTextEntry && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {isClearable && !!inputProps.value && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('common.clear')}
            onPress={() => inputProps.onChangeText?.('')}
          />
        )}
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    paddingVertical: spacing.gap,
    paddingHorizontal: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 110, textAlignVertical: 'top', paddingEnd: spacing.gap },
  leftToRight: { writingDirection: 'ltr' },
});
