import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '../../../src/components/domain/common/AppScreen';
import { LanguageSheet } from '../../../src/components/domain/settings/LanguageSheet';
import { SignOutButton } from '../../../src/components/domain/settings/SignOutButton';
import { ListItem } from '../../../src/components/ui/ListItem';
import { RowGroup } from '../../../src/components/ui/RowGroup';
import { SectionTitle } from '../../../src/components/ui/SectionTitle';
import { SegmentedControl } from '../../../src/components/ui/SegmentedControl';
import { SwitchRow } from '../../../src/components/ui/SwitchRow';
import { useDisclosure } from '../../../src/components/ui/useDisclosure';
import { THEME_PREFERENCES } from '../../../src/domain/preferences';
import { useBiometricSetting } from '../../../src/hooks/useBiometrics';
import { usePreference, useUpdatePreferences } from '../../../src/hooks/usePreferences';
import { LANGUAGE_NAMES } from '../../../src/i18n/createI18n';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const language = usePreference('language');
  const theme = usePreference('theme');
  const updatePreferences = useUpdatePreferences();
  const biometricSetting = useBiometricSetting();
  const languageSheet = useDisclosure();
  return (
    <AppScreen title={t('settings.title')} footer={<SignOutButton />}>
      <RowGroup>
        <ListItem
          icon="language"
          title={t('settings.language')}
          subtitle={LANGUAGE_NAMES[language]}
          onPress={languageSheet.open}
        />
      </RowGroup>
      <SectionTitle title={t('settings.theme')} />
      <SegmentedControl
        options={THEME_PREFERENCES.map((value) => ({
          value,
          label: t(`settings.themeName.${value}`),
        }))}
        value={theme}
        onChange={(value) => updatePreferences({ theme: value })}
      />
      <SectionTitle title={t('settings.security')} />
      <RowGroup>
        {(biometricSetting.isEnrolled || biometricSetting.isEnabled) && (
          <SwitchRow
            icon="finger-print"
            label={t('settings.biometricUnlock')}
            description={t('settings.biometricUnlockHint')}
            value={biometricSetting.isEnabled === true}
            onChange={(isEnabled) => void biometricSetting.setEnabled(isEnabled)}
          />
        )}
        <ListItem
          icon="key-outline"
          title={t('auth.changePassword')}
          onPress={() => router.navigate('/settings/password')}
        />
      </RowGroup>
      {languageSheet.isOpen && <LanguageSheet onClose={languageSheet.close} />}
    </AppScreen>
  );
}
