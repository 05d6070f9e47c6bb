import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingDataScreen } from '../../../../src/components/domain/common/PendingDataScreen';
import { RoleGate } from '../../../../src/components/domain/common/RoleGate';
import { MeetingForm } from '../../../../src/components/domain/meetings/MeetingForm';
import { useMeeting } from '../../../../src/hooks/useMeetings';

export default function EditMeetingScreen(): ReactNode {
  const { t } = useTranslation();
  const source = useMeeting(useLocalSearchParams<{ id: string }>().id);
  return (
    <RoleGate role="lead">
      {source.data ? (
        <MeetingForm meeting={source.data} />
      ) : (
        <PendingDataScreen title={t('meetings.edit')} source={source} />
      )}
    </RoleGate>
  );
}
