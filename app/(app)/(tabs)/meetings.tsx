import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MeetingPeriod } from '../../../src/api/generated/api';
import { AppScreen } from '../../../src/components/domain/common/AppScreen';
import { DataList } from '../../../src/components/domain/common/DataList';
import { useOpenAdminAction } from '../../../src/components/domain/common/useOpenAdminAction';
import { MeetingListItem } from '../../../src/components/domain/meetings/MeetingListItem';
import { IconButton } from '../../../src/components/ui/IconButton';
import { SegmentedControl } from '../../../src/components/ui/SegmentedControl';
import { useMeetingList } from '../../../src/hooks/useMeetings';
import { useRelativeDates } from '../../../src/hooks/useRelativeDates';
import { useHasRole } from '../../../src/hooks/useSession';

export default function MeetingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useRelativeDates();
  const isLead = useHasRole('lead');
  const openAdminAction = useOpenAdminAction();
  const [period, setPeriod] = useState<MeetingPeriod>('upcoming');
  const source = useMeetingList(period);
  const totalCount = source.loadMore ? undefined : source.data?.length;
  return (
    <AppScreen
      isTabScreen
      isScrollable={false}
      title={t('meetings.title')}
      subtitle={totalCount ? t(`meetings.count.${period}`, { count: totalCount }) : undefined}
      actions={
        isLead && (
          <IconButton
            variant="filled"
            icon="add"
            label={t('meetings.create')}
            onPress={() => router.navigate('/meetings/new')}
          />
        )
      }
      source={source}
    >
      <SegmentedControl
        options={Object.values(MeetingPeriod).map((value) => ({
          value,
          label: t(`meetings.period.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <DataList
        key={period}
        source={source}
        itemLayout="cards"
        sections={{ getKey: (meeting) => formatDay(meeting.startAt) }}
        getItemKey={(meeting) => meeting.id}
        renderItem={(meeting) => <MeetingListItem meeting={meeting} />}
        empty={{
          icon: 'calendar-outline',
          title: t(`meetings.empty.${period}`),
          message: t(`meetings.emptyHint.${period}`),
          action: openAdminAction,
        }}
      />
    </AppScreen>
  );
}
