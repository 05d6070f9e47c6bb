import type { AxiosResponse } from 'axios';
import { withIdempotencyKey, type Api } from '../../api/client';
import { ApiRequestError } from '../../api/errors';
import type { PendingOp } from '../../domain/pendingOps';
import type { ServiceDependencies } from '../serviceDependencies';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];
/** These 403 codes describe the sign-in or the proxy, not the op. */
const RETRYABLE_ERROR_CODES = ['PASSWORD_CHANGE_REQUIRED', 'HTTPS_REQUIRED'];

function requestOp(api: Api, op: PendingOp): Promise<AxiosResponse<{ id: string }>> {
  const options = withIdempotencyKey(op.idempotencyKey);
  switch (op.kind) {
    case 'receivePilgrim':
      return api.receivePilgrim(op.recordId, { receivedAt: op.createdAt }, options);
    case 'undoReceive':
      return api.undoReceive(op.recordId, { ...op.payload, undoneAt: op.createdAt }, options);
    case 'reportIssue':
      return api.reportIssue(op.recordId, { ...op.payload, reportedAt: op.createdAt }, options);
    case 'changeTaskStatus':
      return api.changeTaskStatus(op.recordId, op.payload, options);
  }
}

function isFinalRejection({ status, code }: ApiRequestError): boolean {
  return (
    status >= 400 &&
    status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(status) &&
    !RETRYABLE_ERROR_CODES.includes(code)
  );
}

/** Sends `op` once and returns it with the attempt recorded. Any unclear result leaves it waiting. */
export async function sendPendingOp(
  { api, clock }: ServiceDependencies,
  op: PendingOp,
): Promise<PendingOp> {
  const attemptedOp = { ...op, attempts: op.attempts + 1 };
  try {
    const { data } = await requestOp(api, op);
    // Only this API answers with the op's own record; a captive portal can answer any other JSON.
    if (data.id !== op.recordId) return attemptedOp;
    return { ...attemptedOp, outcome: { status: 'acknowledged', acknowledgedAtMs: Date.now() } };
  } catch (error) {
    if (!(error instanceof ApiRequestError)) return attemptedOp;
    if (error.status === 500) return { ...attemptedOp, serverErrorCount: op.serverErrorCount + 1 };
    if (!isFinalRejection(error)) return attemptedOp;
    const { code, details } = error;
    return {
      ...attemptedOp,
      outcome: { status: 'rejected', rejectedAt: clock.getNow().toISOString(), code, details },
    };
  }
}
