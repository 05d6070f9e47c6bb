import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '../../src/components/domain/common/AppScreen';
import { DataList } from '../../src/components/domain/common/DataList';
import { createStaticSource } from '../../src/components/domain/common/staticSource';
import { PendingOpItem } from '../../src/components/domain/offline/PendingOpItem';
import { AppButton } from '../../src/components/ui/AppButton';
import { ConfirmDialog } from '../../src/components/ui/ConfirmDialog';
import { InlineAlert } from '../../src/components/ui/InlineAlert';
import { isRejectedOp, type PendingOp } from '../../src/domain/pendingOps';
import { useAppServices } from '../../src/hooks/useAppServices';
import { usePendingOps } from '../../src/hooks/usePendingOps';
import { useRunAction } from '../../src/hooks/useRunAction';
import { useCurrentStaff } from '../../src/hooks/useSession';

export default function WaitingChangesScreen(): ReactNode {
  const { t } = useTranslation();
  const { queue, sync } = useAppServices();
  const runAction = useRunAction();
  const staffId = useCurrentStaff()?.id;
  const { waitingOps, rejectedOps, otherOwnersOps, unreadableOpIds } = usePendingOps();
  const [discardedOpIds, setDiscardedOpIds] = useState<readonly number[] | null>(null);
  const deleteOps = (opIds: readonly number[]): Promise<boolean> =>
    runAction(() => queue.deletePendingOps(opIds));

  function getSection(op: PendingOp): 'otherOwners' | 'rejected' | 'waiting' {
    if (op.staffId !== staffId) return 'otherOwners';
    return isRejectedOp(op) ? 'rejected' : 'waiting';
  }

  function renderOp(op: PendingOp): ReactNode {
    const actionsBySection = {
      waiting: { label: t('common.retry'), onPress: queue.flushPendingOps },
      rejected: { label: t('offline.dismiss'), onPress: () => deleteOps([op.id]) },
      otherOwners: { label: t('common.discard'), onPress: () => setDiscardedOpIds([op.id]) },
    };
    return (
      <PendingOpItem
        op={op}
        showsOwner={op.staffId !== staffId}
        action={actionsBySection[getSection(op)]}
      />
    );
  }

  return (
    <AppScreen isScrollable={false} title={t('offline.title')} subtitle={t('offline.subtitle')}>
      {unreadableOpIds.length > 0 && (
        <InlineAlert
          tone="danger"
          title={t('offline.unreadableCount', { count: unreadableOpIds.length })}
          message={t('offline.unreadableHint')}
          action={{ label: t('common.discard'), onPress: () => setDiscardedOpIds(unreadableOpIds) }}
        />
      )}
      <DataList
        source={{
          ...createStaticSource([...rejectedOps, ...waitingOps, ...otherOwnersOps]),
          refetch: sync.synchronize,
        }}
        header={
          rejectedOps.length > 1 && (
            <AppButton
              variant="secondary"
              isCompact
              label={t('offline.dismissAll')}
              onPress={() => deleteOps(rejectedOps.map((op) => op.id))}
            />
          )
        }
        sections={{ getKey: (op) => t(`offline.section.${getSection(op)}`) }}
        getItemKey={(op) => op.idempotencyKey}
        renderItem={renderOp}
        empty={{
          icon: 'cloud-done-outline',
          tone: 'success',
          title: t('offline.allSent'),
          message: t('offline.allSentHint'),
        }}
      />
      {discardedOpIds && (
        <ConfirmDialog
          title={t('offline.discardTitle')}
          message={t('offline.discardMessage')}
          confirmLabel={t('common.discard')}
          isDestructive
          onConfirm={() => deleteOps(discardedOpIds)}
          onClose={() => setDiscardedOpIds(null)}
        />
      )}
    </AppScreen>
  );
}
