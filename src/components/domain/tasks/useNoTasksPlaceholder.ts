import { useTranslation } from 'react-i18next';
import type { EmptyPlaceholderProps } from '../../ui/EmptyPlaceholder';
import { useOpenAdminAction } from '../common/useOpenAdminAction';

export function useNoTasksPlaceholder(): EmptyPlaceholderProps {
  const { t } = useTranslation();
  const action = useOpenAdminAction();
  return {
    icon: 'checkbox-outline',
    title: t('tasks.empty'),
    message: t('tasks.emptyHint'),
    action,
  };
}
