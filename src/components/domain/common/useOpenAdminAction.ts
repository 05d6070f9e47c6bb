import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useHasRole } from '../../../hooks/useSession';
import type { ButtonAction } from '../../ui/AppButton';

/** The action of an empty state: a link to Admin for admins, and none for other roles. */
export function useOpenAdminAction(): ButtonAction | undefined {
  const { t } = useTranslation();
  return useHasRole('admin')
    ? { label: t('common.openAdmin'), onPress: () => router.navigate('/admin') }
    : undefined;
}
