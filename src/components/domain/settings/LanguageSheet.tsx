import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../../../server/src/rules/enums';
import { useAppServices } from '../../../hooks/useAppServices';
import { usePreference } from '../../../hooks/usePreferences';
import { useRunAction } from '../../../hooks/useRunAction';
import { LANGUAGE_NAMES } from '../../../i18n/createI18n';
import { OptionSheet } from '../../ui/OptionSheet';

const LANGUAGE_OPTIONS = LANGUAGES.map((language) => ({
  value: language,
  label: LANGUAGE_NAMES[language],
}));

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { preferences } = useAppServices();
  const currentLanguage = usePreference('language');
  const runAction = useRunAction();
  return (
    <OptionSheet
      title={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      value={currentLanguage}
      onSelect={(language) => void runAction(() => preferences.changeLanguage(language))}
      onClose={onClose}
    />
  );
}
