import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MeetingStatus } from '../../../../server/src/rules/enums';
import type { Meeting } from '../../../api/generated/api';
import type { Tone } from '../../../theme/colors';
import { layout } from '../../../theme/layout';
import { StatusIndicator, type StatusAppearance } from '../../ui/StatusIndicator';

export const MEETING_STATUS_APPEARANCE: Record<MeetingStatus, StatusAppearance> = {
  scheduled: { icon: 'time-outline', tone: 'neutral' },
  inProgress: { icon: 'play-circle', tone: 'primary' },
  done: { icon: 'checkmark-circle', tone: 'success' },
  cancelled: { icon: 'close-circle', tone: 'danger' },
};

/** A meeting's status, and "Needs update" for a past one that is still scheduled. `tone` overrides both. */
export function MeetingStatusIndicators({
  meeting,
  tone,
}: {
  meeting: Meeting;
  tone?: Tone;
}): ReactNode {
  const { t } = useTranslation();
  const appearance = MEETING_STATUS_APPEARANCE[meeting.status];
  return (
    <View style={layout.tightRow}>
      <StatusIndicator
        icon={appearance.icon}
        tone={tone ?? appearance.tone}
        label={t(`meetings.status.${meeting.status}`)}
      />
      {meeting.needsUpdate && (
        <StatusIndicator
          icon="alert-circle"
          tone={tone ?? 'warning'}
          label={t('meetings.needsUpdate')}
        />
      )}
    </View>
  );
}
