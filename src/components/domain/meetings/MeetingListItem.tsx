import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Meeting } from '../../../api/generated/api';
import { useFormatters } from '../../../i18n/useFormatters';
import { layout } from '../../../theme/layout';
import { useTheme } from '../../../theme/theme';
import { radii, sizes, spacing } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { SurfaceCard } from '../../ui/SurfaceCard';
import { MeetingStatusIndicators } from './MeetingStatusIndicators';

function DateTile({ date }: { date: string }): ReactNode {
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  return (
    <View style={[styles.tile, { backgroundColor: colors.primarySurface }]}>
      <AppText variant="code" color="primary">
        {formatDate(date, 'dayOfMonth')}
      </AppText>
      <AppText variant="smallBold" color="primary">
        {formatDate(date, 'month')}
      </AppText>
    </View>
  );
}

export function MeetingListItem({ meeting }: { meeting: Meeting }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, joinDetails } = useFormatters();
  const timeRange = `${formatDate(meeting.startAt, 'time')}–${formatDate(meeting.endAt, 'time')}`;
  return (
    <SurfaceCard onPress={() => router.navigate(`/meetings/${meeting.id}`)}>
      <View style={layout.row}>
        <DateTile date={meeting.startAt} />
        <View style={layout.fill}>
          <AppText variant="bodyBold" numberOfLines={3}>
            {meeting.title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {joinDetails(timeRange)}
          </AppText>
          {!!meeting.place && (
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {joinDetails(meeting.place)}
            </AppText>
          )}
        </View>
      </View>
      <View style={layout.spreadRow}>
        <MeetingStatusIndicators meeting={meeting} />
        <AppText variant="caption" color="textMuted">
          {t('meetings.participantCount', { count: meeting.participantCount })}
        </AppText>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.tight,
    borderRadius: radii.icon,
  },
});
