import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useAppForm } from '../../../hooks/useAppForm';
import { useAppServices } from '../../../hooks/useAppServices';
import { useFieldRules } from '../../../hooks/useFieldRules';
import { usePreference } from '../../../hooks/usePreferences';
import { LANGUAGE_NAMES } from '../../../i18n/createI18n';
import { layout } from '../../../theme/layout';
import { spacing } from '../../../theme/tokens';
import { AppButton } from '../../ui/AppButton';
import { AppText } from '../../ui/AppText';
import { InlineAlert } from '../../ui/InlineAlert';
import { ScreenLayout } from '../../ui/ScreenLayout';
import { useDisclosure } from '../../ui/useDisclosure';
import { FormTextField } from '../forms/FormTextField';
import { LanguageSheet } from '../settings/LanguageSheet';
import { BrandHeader } from './BrandHeader';

interface SignInFormProps extends PropsWithChildren {
  defaultEmail?: string;
  /** Says why the password is needed. */
  notice?: string;
}

/** The password screen. `children` follow the button. */
export function SignInForm({ defaultEmail = '', notice, children }: SignInFormProps): ReactNode {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const rules = useFieldRules();
  const language = usePreference('language');
  const languageSheet = useDisclosure();
  const form = useAppForm({
    schema: z.object({
      email: rules.requiredName,
      password: z.string().min(1, t('errors.field.required')),
    }),
    defaultValues: { email: defaultEmail, password: '' },
    onSubmit: session.signIn,
  });

  return (
    <ScreenLayout>
      <View style={styles.languageButton}>
        <AppButton
          variant="secondary"
          isCompact
          icon="language"
          label={LANGUAGE_NAMES[language]}
          onPress={languageSheet.open}
        />
      </View>
      <BrandHeader />
      {!!notice && <InlineAlert tone="warning" icon="lock-closed" title={notice} />}
      <FormTextField
        form={form}
        name="email"
        nextField="password"
        label={t('auth.email')}
        icon="mail-outline"
        contentKind="latin"
        inputMode="email"
        autoComplete="username"
      />
      <FormTextField
        form={form}
        name="password"
        label={t('auth.password')}
        icon="lock-closed-outline"
        contentKind="latin"
        secureTextEntry
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => void form.submit()}
      />
      <View style={[layout.column, styles.actions]}>
        {!!form.errorMessage && <InlineAlert tone="danger" title={form.errorMessage} />}
        <AppButton label={t('auth.signIn')} isBusy={form.isSubmitting} onPress={form.submit} />
        {children}
      </View>
      <AppText variant="caption" color="textMuted" align="center">
        {t('auth.forgotPassword')}
      </AppText>
      {languageSheet.isOpen && <LanguageSheet onClose={languageSheet.close} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  languageButton: { alignSelf: 'flex-end' },
  actions: { marginVertical: spacing.medium },
});
