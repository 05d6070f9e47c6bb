import { filterEquals, matchAny } from '../../db/conditions.ts';
import { acquireTransactionLock } from '../../db/locks.ts';
import { updateRecord } from '../../db/records.ts';
import { flights } from '../../db/schema/index.ts';
import type { MessageKey } from '../../rules/notificationMessages.ts';
import { MINUTE_MS } from '../../rules/operationalDay.ts';
import type { ServiceContext } from '../../runtime.ts';
import {
  createNotifications,
  type GeneratedMessage,
} from '../notifications/createNotifications.ts';

const ALERT_THRESHOLD_MS = 15 * MINUTE_MS;

type FlightRow = typeof flights.$inferSelect;
type FlightAlert = GeneratedMessage<Extract<MessageKey, `flight${string}`>>;

function detectStatusAlert(flight: FlightRow): FlightAlert | null {
  const { flightCode, originIata, status } = flight;
  if (status === flight.syncedStatus || (status !== 'cancelled' && status !== 'diverted'))
    return null;
  return {
    messageKey: status === 'cancelled' ? 'flightCancelled' : 'flightDiverted',
    messageParams: { flightCode, originIata, arrivalAt: flight.arrivalAt.toISOString() },
  };
}

/** The announced baseline catches small changes that add up, and the synced one a large reversal. */
function detectArrivalAlert(flight: FlightRow): FlightAlert | null {
  const measureShiftMs = (baseline: Date): number =>
    flight.arrivalAt.getTime() - baseline.getTime();
  const shiftMs = [flight.announcedArrival, flight.syncedArrival]
    .map(measureShiftMs)
    .find((candidateMs) => Math.abs(candidateMs) >= ALERT_THRESHOLD_MS);
  if (shiftMs === undefined) return null;

  const buildAlert = (messageKey: FlightAlert['messageKey'], durationMs: number): FlightAlert => ({
    messageKey,
    messageParams: {
      flightCode: flight.flightCode,
      minuteCount: Math.round(durationMs / MINUTE_MS),
      arrivalAt: flight.arrivalAt.toISOString(),
    },
  });
  if (shiftMs < 0) return buildAlert('flightEarlier', -shiftMs);
  // "Late" counts from the schedule, as the Dashboard does. It would misdescribe a changed
  // schedule, or an early flight that falls back to its time.
  const latenessMs = measureShiftMs(flight.scheduledArrival);
  return latenessMs >= ALERT_THRESHOLD_MS
    ? buildAlert('flightLater', latenessMs)
    : buildAlert('flightPostponed', shiftMs);
}

/**
 * Compares every flight, or only `flightId`, with its baselines, and alerts everyone once per
 * change. Call it in the transaction of any write to flights.
 */
export async function syncFlights(
  { db, now, publishEvent }: ServiceContext,
  flightId?: string,
): Promise<void> {
  // Whoever holds a flight's lock syncs that flight. Waiting could deadlock with an import.
  const lockedFlights = await db
    .select()
    .from(flights)
    .where(filterEquals(flights.id, flightId))
    .for('no key update', { skipLocked: true });

  for (const flight of lockedFlights) {
    const alert = detectStatusAlert(flight) ?? detectArrivalAlert(flight);
    if (!alert) continue;
    await updateRecord(db, flights, flight.id, { announcedArrival: flight.arrivalAt });
    // A context without the actor: the sync is the sender, so the editing admin is alerted too.
    await createNotifications(
      { db, now, publishEvent },
      { ...alert, audience: 'everyone', target: { type: 'flight', id: flight.id } },
    );
  }
  const flightIds = lockedFlights.map((flight) => flight.id);
  await db
    .update(flights)
    .set({ syncedArrival: flights.arrivalAt, syncedStatus: flights.status, lastSyncedAt: now })
    .where(matchAny(flights.id, flightIds));
}

/** Syncs in a transaction of its own, after any run that is in progress on another instance. */
export async function runFlightSync(context: ServiceContext): Promise<void> {
  await acquireTransactionLock(context.db, 'flightSync');
  await syncFlights(context);
}
