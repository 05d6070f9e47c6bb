import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Notification } from '../../../api/generated/api';
import { joinLines, useFormatters } from '../../../i18n/useFormatters';
import { layout } from '../../../theme/layout';
import { useTheme } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { IconTile } from '../../ui/IconTile';
import { useNotificationContent } from './useNotificationContent';
import { useOpenNotification } from './useOpenNotification';

export function NotificationItem({ notification }: { notification: Notification }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const openNotification = useOpenNotification();
  const { title, body, appearance } = useNotificationContent(notification);
  const time = formatDate(notification.createdAt, 'time');
  return (
    <AppPressable
      aria-label={joinLines(!notification.isRead && t('notifications.unread'), title, body, time)}
      onPress={() => openNotification(notification)}
      style={[layout.row, styles.item]}
    >
      <IconTile {...appearance} />
      <View style={layout.fill}>
        <AppText variant="bodyBold" numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {body}
        </AppText>
      </View>
      <View style={layout.indicatorColumn}>
        <AppText variant="caption" color="textMuted">
          {time}
        </AppText>
        <View
          style={[styles.unreadDot, !notification.isRead && { backgroundColor: colors.primary }]}
        />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: spacing.medium },
  unreadDot: { width: 10, height: 10, borderRadius: radii.pill },
});
