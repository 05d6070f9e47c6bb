import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RejectedOp } from '../../../domain/pendingOps';
import { joinLines, useFormatters } from '../../../i18n/useFormatters';
import { layout } from '../../../theme/layout';
import { AppIcon } from '../../ui/AppIcon';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { IconTile } from '../../ui/IconTile';
import { ListItem } from '../../ui/ListItem';
import { useDescribeOp } from '../offline/useDescribeOp';
import { useDescribeRejection } from '../offline/useDescribeRejection';

/** Waiting changes lists the rest, in a virtualized list. */
const MAX_EXPANDED_OPS = 20;

function openWaitingChanges(): void {
  router.navigate('/waiting-changes');
}

/** Rejected ops of one kind, newest first. One shows its reason; several collapse into one item. */
export function RejectedOpsItem({ ops }: { ops: [RejectedOp, ...RejectedOp[]] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const describeOp = useDescribeOp();
  const describeRejection = useDescribeRejection();
  const [isExpanded, setIsExpanded] = useState(false);
  const [latestOp] = ops;
  const title = t('offline.rejectedCount', { count: ops.length });
  const icon = <IconTile icon="cloud-offline" tone="danger" />;
  const time = (
    <AppText variant="caption" color="textMuted">
      {formatDate(latestOp.outcome.rejectedAt, 'time')}
    </AppText>
  );

  if (ops.length === 1) {
    return (
      <ListItem
        leading={icon}
        title={title}
        subtitle={joinLines(describeOp(latestOp), describeRejection(latestOp))}
        trailing={time}
        onPress={openWaitingChanges}
      />
    );
  }
  return (
    <>
      <AppPressable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListItem
          leading={icon}
          title={title}
          subtitle={t(`offline.opKind.${latestOp.kind}`)}
          trailing={
            <View style={layout.indicatorColumn}>
              {time}
              <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />
            </View>
          }
        />
      </AppPressable>
      {isExpanded && (
        <>
          {ops.slice(0, MAX_EXPANDED_OPS).map((op) => (
            <ListItem
              key={op.id}
              title={describeOp(op)}
              titleVariant="body"
              subtitle={describeRejection(op)}
            />
          ))}
          <ListItem title={t('offline.reviewRejected')} onPress={openWaitingChanges} />
        </>
      )}
    </>
  );
}
