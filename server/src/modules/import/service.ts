import { eq, isNull } from 'drizzle-orm';
import { acquireTransactionLock } from '../../db/locks.ts';
import { pilgrims } from '../../db/schema/index.ts';
import { ApiError } from '../../http/apiError.ts';
import type { ServiceContext } from '../../runtime.ts';
import { createPilgrim, updatePilgrim } from '../pilgrims/service.ts';
import { IDENTIFIER_FIELDS, parsePilgrimRows } from './parseRows.ts';
import type { ImportResult, PilgrimImport } from './schemas.ts';
import { isDeepStrictEqual } from 'node:util';

export async function importPilgrims(
  context: ServiceContext,
  request: PilgrimImport,
): Promise<ImportResult> {
  const { inputs, errors } = parsePilgrimRows(request);
  if (errors.length > 0 && !request.dryRun && !request.skipInvalidRows) {
    throw new ApiError(
      'IMPORT_HAS_ERRORS',
      `Import has invalid rows: errorCount=${errors.length}`,
      { errors },
    );
  }
  await acquireTransactionLock(context.db, 'pilgrimImport');
  const flightId = request.defaults?.flightId;
  const storedPilgrims = await context.db
    .select()
    .from(pilgrims)
    .where(flightId ? eq(pilgrims.flightId, flightId) : isNull(pilgrims.flightId));
  const result = { createdCount: 0, updatedCount: 0, unchangedCount: 0, errors };
  for (const input of inputs) {
    const match = storedPilgrims.find((stored) =>
      IDENTIFIER_FIELDS.some((field) => input[field] && input[field] === stored[field]),
    );
    if (!match) {
      result.createdCount++;
      if (!request.dryRun) await createPilgrim(context, input);
    } else if (isDeepStrictEqual(match, { ...match, ...input })) {
      result.unchangedCount++;
    } else {
      result.updatedCount++;
      if (!request.dryRun) await updatePilgrim(context, match.id, input);
    }
  }
  return result;
}
