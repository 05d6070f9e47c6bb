import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Pilgrim } from '../../../api/generated/api';
import { useHasRole } from '../../../hooks/useSession';
import { joinLines, useFormatters } from '../../../i18n/useFormatters';
import { layout } from '../../../theme/layout';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { useCallGuideAction } from '../pilgrims/useCallGuideAction';
import type { FlightGroup } from './AssignGuideSheet';

interface GroupHeaderProps {
  members: readonly Pilgrim[];
  onAssignGuide: (group: FlightGroup) => void;
}

/** Heads one group's pilgrims with its name, its size and buttons to assign and call its guide. */
export function GroupHeader({ members, onAssignGuide }: GroupHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const guidedMember = members.find((member) => member.groupName && member.guideName);
  const callAction = useCallGuideAction(guidedMember);
  const isAdmin = useHasRole('admin');
  const { flightId, groupName } = members[0] ?? {};
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <AppText role="heading" variant="bodyBold">
          {groupName ?? t('dashboard.individualCount')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {joinLines(
            joinDetails(t('pilgrims.count', { count: members.length }), guidedMember?.guideName),
            joinDetails(guidedMember?.guidePhone),
          )}
        </AppText>
      </View>
      {isAdmin && !!flightId && !!groupName && (
        <IconButton
          icon="person-add-outline"
          label={t('flights.chooseGuide', { groupName })}
          onPress={() =>
            onAssignGuide({ flightId, groupName, guideId: guidedMember?.guideId ?? null })
          }
        />
      )}
      {callAction && <IconButton {...callAction} />}
    </View>
  );
}
