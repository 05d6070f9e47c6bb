import { z } from 'zod';
import type { Task } from '../api/generated/api';
import type { TaskCacheState } from '../stores/taskCacheStore';
import type { RecordStore } from './recordStore';

const KEY_PREFIX = 'taskCache/';
/** Keeps a record of the longest tasks under Android's limit of 2 MB per value. */
const CHUNK_SIZE = 50;

const chunkSchema = z.object({
  tasks: z.array(z.custom<Task>()),
  refreshedAtMs: z.number(),
  chunkCount: z.int(),
});

/** Resolves to null unless every chunk of one refresh is readable. */
export async function readTaskCache(records: RecordStore): Promise<TaskCacheState | null> {
  const firstChunk = await records.readRecord(`${KEY_PREFIX}0`, chunkSchema);
  if (!firstChunk) return null;
  const { tasks, refreshedAtMs, chunkCount } = firstChunk;
  for (let chunkIndex = 1; chunkIndex < chunkCount; chunkIndex++) {
    const chunk = await records.readRecord(KEY_PREFIX + chunkIndex, chunkSchema);
    if (chunk?.refreshedAtMs !== refreshedAtMs) return null;
    tasks.push(...chunk.tasks);
  }
  return { tasks, refreshedAtMs };
}

export async function writeTaskCache(
  records: RecordStore,
  { tasks, refreshedAtMs }: TaskCacheState,
): Promise<void> {
  const chunkCount = Math.max(1, Math.ceil(tasks.length / CHUNK_SIZE));
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
    await records.writeRecord(KEY_PREFIX + chunkIndex, {
      tasks: tasks.slice(chunkIndex * CHUNK_SIZE, (chunkIndex + 1) * CHUNK_SIZE),
      refreshedAtMs,
      chunkCount,
    });
  }
}

export async function deleteTaskCache(records: RecordStore): Promise<void> {
  for (const key of await records.listKeys(KEY_PREFIX)) await records.deleteRecord(key);
}
