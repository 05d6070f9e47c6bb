import { useTranslation } from 'react-i18next';
import type { Pilgrim } from '../../../api/generated/api';
import { findCachedPilgrim } from '../../../domain/pilgrimCache';
import { applyPilgrimOps } from '../../../domain/pilgrimOps';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useEffectiveOps, usePendingOps } from '../../../hooks/usePendingOps';
import { usePilgrimCache } from '../../../hooks/usePilgrimCache';
import { useRelativeDates } from '../../../hooks/useRelativeDates';
import { useUndoReceive } from '../../../hooks/useUndoReceive';
import { useFormatters } from '../../../i18n/useFormatters';
import type { ScanOutcome } from '../../../services/reception/scanSession';
import type { StatusAppearance } from '../../ui/StatusIndicator';
import { useDescribeMiss } from './useDescribeMiss';

const SCAN_APPEARANCE = {
  received: { icon: 'checkmark-circle', tone: 'success' },
  alreadyReceived: { icon: 'alert-circle', tone: 'warning' },
  otherFlight: { icon: 'airplane', tone: 'primary' },
  notFound: { icon: 'close-circle', tone: 'danger' },
  notSaved: { icon: 'warning', tone: 'danger' },
  undone: { icon: 'arrow-undo-circle', tone: 'neutral' },
} as const;

export interface ScanPresentation {
  status: StatusAppearance & { label: string };
  title: string;
  detail: string;
  pilgrim?: Pilgrim;
  /** Defined while this user may undo the scan's receive. */
  undoReceive?: () => Promise<unknown>;
}

/** Describes a scan by its pilgrim's current state, so that an undone or rejected receive shows as such. */
export function useScanPresentation(outcome: ScanOutcome): ScanPresentation {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { formatRecentTime } = useRelativeDates();
  const describeMiss = useDescribeMiss();
  const { describeErrorCode } = useErrorMessages();
  const { rejectedOps } = usePendingOps();
  const cache = usePilgrimCache();
  const opsByRecordId = useEffectiveOps();
  const cachedPilgrim =
    outcome.kind === 'received' ? findCachedPilgrim(cache, outcome.pilgrim.id) : undefined;
  const currentPilgrim = cachedPilgrim && applyPilgrimOps(cachedPilgrim, opsByRecordId);
  const undoReceive = useUndoReceive(currentPilgrim);

  const describeStatus = (kind: keyof typeof SCAN_APPEARANCE): ScanPresentation['status'] => ({
    ...SCAN_APPEARANCE[kind],
    label: t(`reception.outcome.${kind}`),
  });
  const status = describeStatus(currentPilgrim?.status === 'expected' ? 'undone' : outcome.kind);
  if (outcome.kind === 'notFound') {
    const { title, message } = describeMiss(outcome.miss);
    return { status, title, detail: message };
  }

  const { pilgrim } = outcome;
  const rejection = rejectedOps.find(
    (op) => outcome.kind === 'received' && op.idempotencyKey === outcome.idempotencyKey,
  )?.outcome;
  if (rejection) {
    return {
      status: describeStatus(
        rejection.code === 'ALREADY_RECEIVED' ? 'alreadyReceived' : 'notSaved',
      ),
      title: pilgrim.fullName,
      detail: describeErrorCode(rejection.code, rejection.details),
      pilgrim,
    };
  }

  const detailsByKind = {
    received: joinDetails(pilgrim.groupName ?? t('pilgrims.individual')),
    alreadyReceived: joinDetails(
      pilgrim.receivedAt && formatRecentTime(pilgrim.receivedAt),
      pilgrim.receivedByName,
    ),
    otherFlight: pilgrim.flightArrivalAt
      ? joinDetails(
          t('reception.bookedOn', { flight: pilgrim.flightCode }),
          formatRecentTime(pilgrim.flightArrivalAt),
        )
      : t('pilgrims.noFlight'),
    notSaved: t('errors.unexpected'),
  };
  return {
    status,
    title: pilgrim.fullName,
    detail: detailsByKind[outcome.kind],
    pilgrim,
    undoReceive,
  };
}
