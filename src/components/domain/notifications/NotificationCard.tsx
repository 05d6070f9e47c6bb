import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Notification } from '../../../api/generated/api';
import { useRelativeDates } from '../../../hooks/useRelativeDates';
import { layout } from '../../../theme/layout';
import { AppText } from '../../ui/AppText';
import { DetailRow } from '../../ui/DetailRow';
import { IconTile } from '../../ui/IconTile';
import { RowGroup } from '../../ui/RowGroup';
import { SurfaceCard } from '../../ui/SurfaceCard';
import { useNotificationContent } from './useNotificationContent';

/** The whole text of a notification, with a notice's sender and audience. */
export function NotificationCard({ notification }: { notification: Notification }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useRelativeDates();
  const { title, body, appearance } = useNotificationContent(notification);
  return (
    <>
      <SurfaceCard>
        <View style={layout.row}>
          <IconTile {...appearance} />
          <View style={layout.fill}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {formatDayAndTime(notification.createdAt)}
            </AppText>
          </View>
        </View>
        <AppText selectable>{body}</AppText>
      </SurfaceCard>
      {notification.messageKey === null && (
        <RowGroup>
          <DetailRow label={t('notifications.from')} value={notification.senderName ?? ''} />
          <DetailRow
            label={t('notifications.field.audience')}
            value={notification.audienceTeamName ?? t('notifications.everyone')}
          />
        </RowGroup>
      )}
    </>
  );
}
