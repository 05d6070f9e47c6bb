import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MEETING_TRANSITIONS } from '../../../../server/src/rules/meetingRules';
import { AppScreen } from '../../../../src/components/domain/common/AppScreen';
import { EditAndDeleteButtons } from '../../../../src/components/domain/common/EditAndDeleteButtons';
import { PendingDataScreen } from '../../../../src/components/domain/common/PendingDataScreen';
import { MeetingActions } from '../../../../src/components/domain/meetings/MeetingActions';
import { MeetingFields } from '../../../../src/components/domain/meetings/MeetingFields';
import { MeetingStatusIndicators } from '../../../../src/components/domain/meetings/MeetingStatusIndicators';
import { AppText } from '../../../../src/components/ui/AppText';
import { GradientCard } from '../../../../src/components/ui/GradientCard';
import { IconTile } from '../../../../src/components/ui/IconTile';
import { ListItem } from '../../../../src/components/ui/ListItem';
import { RowGroup } from '../../../../src/components/ui/RowGroup';
import { SectionTitle } from '../../../../src/components/ui/SectionTitle';
import { useDeleteMeeting, useMeeting } from '../../../../src/hooks/useMeetings';
import { useHasRole } from '../../../../src/hooks/useSession';

export default function MeetingDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isLead = useHasRole('lead');
  const deleteMeeting = useDeleteMeeting();
  const source = useMeeting(id);
  const meeting = source.data;
  if (!meeting) return <PendingDataScreen title={t('meetings.detailTitle')} source={source} />;
  return (
    <AppScreen
      title={t('meetings.detailTitle')}
      source={source}
      actions={
        isLead && (
          <EditAndDeleteButtons
            deleteTitle={t('meetings.deleteTitle')}
            deleteMessage={t('meetings.deleteMessage')}
            onEdit={() => router.navigate(`/meetings/${id}/edit`)}
            onDelete={() => deleteMeeting(id)}
          />
        )
      }
      footer={
        MEETING_TRANSITIONS[meeting.status].length > 0 && <MeetingActions meeting={meeting} />
      }
    >
      <GradientCard>
        <AppText role="heading" variant="heading" color="onGradient">
          {meeting.title}
        </AppText>
        <MeetingStatusIndicators meeting={meeting} tone="onGradient" />
      </GradientCard>
      <MeetingFields meeting={meeting} />
      <SectionTitle title={t('meetings.participantCount', { count: meeting.participantCount })} />
      <RowGroup>
        {meeting.participants.map((participant) => (
          <ListItem
            key={participant.id}
            leading={<IconTile icon="person" personName={participant.name} />}
            title={participant.name}
          />
        ))}
      </RowGroup>
    </AppScreen>
  );
}
