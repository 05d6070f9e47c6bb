import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pilgrim, PilgrimEvent } from '../../../api/generated/api';
import { isWaitingOp } from '../../../domain/pendingOps';
import { useEffectiveOps } from '../../../hooks/usePendingOps';
import { usePilgrimEvents } from '../../../hooks/usePilgrims';
import { useRelativeDates } from '../../../hooks/useRelativeDates';
import { joinLines, useFormatters } from '../../../i18n/useFormatters';
import { IconTile } from '../../ui/IconTile';
import { ListItem } from '../../ui/ListItem';
import { RowGroup } from '../../ui/RowGroup';
import { SectionTitle } from '../../ui/SectionTitle';
import { useDescribeOp } from '../offline/useDescribeOp';
import { PILGRIM_EVENT_APPEARANCE } from './pilgrimAppearance';

export function PilgrimHistory({ pilgrim }: { pilgrim: Pilgrim }): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { formatDayAndTime } = useRelativeDates();
  const describeOp = useDescribeOp();
  const events = usePilgrimEvents(pilgrim.id);
  // An op stands in for its event until the events have been read after its acknowledgement.
  const unlistedOps = (useEffectiveOps().get(pilgrim.id) ?? [])
    .filter(
      ({ outcome }) =>
        outcome.status !== 'acknowledged' || outcome.acknowledgedAtMs > events.updatedAtMs,
    )
    .reverse();

  function describeEvent(event: PilgrimEvent): string {
    const subject = joinDetails(
      event.hotelName,
      event.roomNumber && t('housing.roomTitle', { number: event.roomNumber }),
      event.issueCategory && t(`issues.category.${event.issueCategory}`),
      event.note,
    );
    return joinLines(subject, joinDetails(formatDayAndTime(event.at), event.byStaffName));
  }

  return (
    <>
      <SectionTitle title={t('pilgrims.history')} />
      <RowGroup>
        {unlistedOps.map((op) => (
          <ListItem
            key={op.idempotencyKey}
            leading={<IconTile icon="cloud-upload-outline" tone="warning" />}
            title={describeOp(op)}
            subtitle={joinDetails(
              formatDayAndTime(op.createdAt),
              isWaitingOp(op) && t('offline.notSentYet'),
            )}
          />
        ))}
        {events.data?.map((event) => (
          <ListItem
            key={event.id}
            leading={<IconTile {...PILGRIM_EVENT_APPEARANCE[event.kind]} />}
            title={t(`pilgrims.event.${event.kind}`)}
            subtitle={describeEvent(event)}
          />
        ))}
        {events.loadMore && (
          <ListItem
            icon="ellipsis-horizontal"
            title={t('common.showMore')}
            onPress={events.loadMore}
          />
        )}
        {!events.data && !!events.error && (
          <ListItem
            leading={<IconTile icon="cloud-offline-outline" tone="neutral" />}
            title={t('pilgrims.historyUnavailable')}
            titleVariant="body"
          />
        )}
        <ListItem
          leading={<IconTile icon="document-text-outline" tone="neutral" />}
          title={t('pilgrims.added')}
          subtitle={formatDayAndTime(pilgrim.createdAt)}
        />
      </RowGroup>
    </>
  );
}
