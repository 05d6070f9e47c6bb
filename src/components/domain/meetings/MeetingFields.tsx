import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Meeting } from '../../../api/generated/api';
import { useAppServices } from '../../../hooks/useAppServices';
import { useRelativeDates } from '../../../hooks/useRelativeDates';
import { DetailRow } from '../../ui/DetailRow';
import { ListItem } from '../../ui/ListItem';
import { RowGroup } from '../../ui/RowGroup';
import { useShowToast } from '../../ui/Toast';

const HTTPS_URL = /https:\/\/\S+/i;

export function MeetingFields({ meeting }: { meeting: Meeting }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useRelativeDates();
  const { device } = useAppServices();
  const showToast = useShowToast();
  // Keyboards capitalize a field's first letter, and Android matches a scheme case-sensitively.
  const linkUrl = HTTPS_URL.exec(meeting.place)?.[0].replace(/^https/i, 'https');

  function openLink(url: string): void {
    device.systemLinks.openUrl(url).catch(() => showToast(t('meetings.linkFailed'), 'danger'));
  }

  return (
    <RowGroup>
      <DetailRow label={t('meetings.field.startAt')} value={formatDayAndTime(meeting.startAt)} />
      <DetailRow label={t('meetings.field.endAt')} value={formatDayAndTime(meeting.endAt)} />
      <DetailRow label={t('meetings.organizer')} value={meeting.organizerName} />
      {linkUrl && (
        <ListItem
          icon="link"
          title={t('meetings.openLink')}
          subtitle={meeting.place}
          onPress={() => openLink(linkUrl)}
        />
      )}
      {!linkUrl && meeting.place !== '' && (
        <ListItem icon="location-outline" title={t('meetings.location')} subtitle={meeting.place} />
      )}
    </RowGroup>
  );
}
