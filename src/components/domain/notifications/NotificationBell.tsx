import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadCount } from '../../../hooks/useNotifications';
import { useFormatters } from '../../../i18n/useFormatters';
import { IconButton } from '../../ui/IconButton';

export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const count = useUnreadCount();
  const title = t('notifications.title');
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? joinDetails(title, t('notifications.unreadCount', { count })) : title}
      badgeCount={count}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
