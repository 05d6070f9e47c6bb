import { z } from 'zod';
import type { DayInfo, Flight, Pilgrim } from '../api/generated/api';
import { groupItems } from '../domain/collections';
import {
  indexPartition,
  type CacheManifest,
  type IndexedPartition,
  type PilgrimCache,
} from '../domain/pilgrimCache';
import type { RecordStore } from './recordStore';

const MANIFEST_KEY = 'pilgrimCache/manifest';
const CHUNK_KEY_PREFIX = 'pilgrimCache/chunks/';
/** Android cannot read a value above about 2 MB. */
const MAX_CHUNK_ROWS = 500;

const manifestSchema: z.ZodType<CacheManifest> = z.object({
  cursor: z.string(),
  stalePartitionIds: z.array(z.string()),
  day: z.custom<DayInfo>(),
  flights: z.array(z.custom<Flight>()),
  refreshedAtMs: z.number(),
  isComplete: z.boolean(),
});

// Decryption authenticates a value, so its pilgrims need no field-by-field validation.
const chunkSchema = z.object({
  partitionId: z.string(),
  /** Equal in all chunks of one write; a mix means that the write was interrupted. */
  writeId: z.string(),
  chunkCount: z.int(),
  pilgrims: z.custom<Pilgrim[]>(Array.isArray),
});

export async function readPilgrimCache(records: RecordStore): Promise<PilgrimCache> {
  const manifest = await records.readRecord(MANIFEST_KEY, manifestSchema);
  const chunkKeys = await records.listKeys(CHUNK_KEY_PREFIX);
  const storedChunks = await Promise.all(
    chunkKeys.map((key) => records.readRecord(key, chunkSchema)),
  );
  const readableChunks = storedChunks.filter((chunk) => chunk !== null);

  const partitions = new Map<string, IndexedPartition>();
  for (const [partitionId, chunks] of groupItems(readableChunks, (chunk) => chunk.partitionId)) {
    const hasAllChunks = chunks.every(
      (chunk) => chunk.writeId === chunks[0].writeId && chunk.chunkCount === chunks.length,
    );
    if (hasAllChunks)
      partitions.set(partitionId, indexPartition(chunks.flatMap((chunk) => chunk.pilgrims)));
  }
  if (!manifest) return { manifest, partitions };
  const expectedIds = [manifest.day.date, ...manifest.flights.map((flight) => flight.id)];
  const isComplete = manifest.isComplete && expectedIds.every((id) => partitions.has(id));
  return { manifest: { ...manifest, isComplete }, partitions };
}

export function writeManifest(records: RecordStore, manifest: CacheManifest): Promise<void> {
  return records.writeRecord(MANIFEST_KEY, manifest);
}

async function deleteChunks(
  records: RecordStore,
  keyPrefix: string,
  retainedKeys: string[] = [],
): Promise<void> {
  const obsoleteKeys = (await records.listKeys(keyPrefix)).filter(
    (key) => !retainedKeys.includes(key),
  );
  await Promise.all(obsoleteKeys.map(records.deleteRecord));
}

export async function writePartition(
  records: RecordStore,
  partitionId: string,
  pilgrims: readonly Pilgrim[],
  writeId: string,
): Promise<void> {
  const keyPrefix = `${CHUNK_KEY_PREFIX}${partitionId}/`;
  const chunkCount = Math.max(1, Math.ceil(pilgrims.length / MAX_CHUNK_ROWS));
  const chunkKeys = Array.from({ length: chunkCount }, (_, chunkIndex) => keyPrefix + chunkIndex);
  for (const [chunkIndex, key] of chunkKeys.entries()) {
    const chunkRows = pilgrims.slice(
      chunkIndex * MAX_CHUNK_ROWS,
      (chunkIndex + 1) * MAX_CHUNK_ROWS,
    );
    await records.writeRecord(key, { partitionId, writeId, chunkCount, pilgrims: chunkRows });
  }
  await deleteChunks(records, keyPrefix, chunkKeys);
}

export function deletePartition(records: RecordStore, partitionId: string): Promise<void> {
  return deleteChunks(records, `${CHUNK_KEY_PREFIX}${partitionId}/`);
}

export async function deletePilgrimCache(records: RecordStore): Promise<void> {
  await records.deleteRecord(MANIFEST_KEY);
  await deleteChunks(records, CHUNK_KEY_PREFIX);
}
