import { z } from 'zod';
import type { ListCacheState } from '../stores/listCacheStore';
import type { RecordStore } from './recordStore';

/** Keeps a record of items with the longest texts under Android's limit of 2 MB per value. */
const CHUNK_SIZE = 50;

/** Resolves to null unless every chunk of one refresh is readable. */
export async function readListCache<TItem>(
  records: RecordStore,
  keyPrefix: string,
): Promise<ListCacheState<TItem> | null> {
  const chunkSchema = z.object({
    items: z.array(z.custom<TItem>()),
    refreshedAtMs: z.number(),
    chunkCount: z.int(),
  });
  const firstChunk = await records.readRecord(`${keyPrefix}0`, chunkSchema);
  if (!firstChunk) return null;
  const { items, refreshedAtMs, chunkCount } = firstChunk;
  for (let chunkIndex = 1; chunkIndex < chunkCount; chunkIndex++) {
    const chunk = await records.readRecord(keyPrefix + chunkIndex, chunkSchema);
    if (chunk?.refreshedAtMs !== refreshedAtMs) return null;
    items.push(...chunk.items);
  }
  return { items, refreshedAtMs };
}

export async function writeListCache(
  records: RecordStore,
  keyPrefix: string,
  { items, refreshedAtMs }: ListCacheState<unknown>,
): Promise<void> {
  const chunkCount = Math.max(1, Math.ceil(items.length / CHUNK_SIZE));
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
    await records.writeRecord(keyPrefix + chunkIndex, {
      items: items.slice(chunkIndex * CHUNK_SIZE, (chunkIndex + 1) * CHUNK_SIZE),
      refreshedAtMs,
      chunkCount,
    });
  }
}

export async function deleteListCache(records: RecordStore, keyPrefix: string): Promise<void> {
  for (const key of await records.listKeys(keyPrefix)) await records.deleteRecord(key);
}
