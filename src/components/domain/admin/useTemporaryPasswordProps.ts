import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from '../../../../server/src/rules/limits';
import type { TextFieldProps } from '../../ui/TextField';

/** The text stays visible, since the admin passes it on; a masked field would be saved as their own. */
export function useTemporaryPasswordProps(): TextFieldProps {
  const { t } = useTranslation();
  return {
    label: t('auth.temporaryPassword'),
    hint: t('admin.staff.passwordHint', { min: MIN_PASSWORD_LENGTH }),
    contentKind: 'latin',
    autoComplete: 'off',
  };
}
