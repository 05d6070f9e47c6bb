import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Pilgrim } from '../../../api/generated/api';
import { joinLines, useFormatters } from '../../../i18n/useFormatters';
import { layout } from '../../../theme/layout';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { useCallGuideAction } from '../pilgrims/useCallGuideAction';

/** Heads one group's pilgrims with its name, its size and a button to call its guide. */
export function GroupHeader({ members }: { members: readonly Pilgrim[] }): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const guidedMember = members.find((member) => member.groupName && member.guideName);
  const callAction = useCallGuideAction(guidedMember);
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <AppText role="heading" variant="bodyBold">
          {members[0]?.groupName ?? t('dashboard.individualCount')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {joinLines(
            joinDetails(t('pilgrims.count', { count: members.length }), guidedMember?.guideName),
            joinDetails(guidedMember?.guidePhone),
          )}
        </AppText>
      </View>
      {callAction && <IconButton {...callAction} />}
    </View>
  );
}
