import { z } from 'zod';
import type { RecordStore } from '../../persistence/recordStore';

const OFFSET_KEY = 'clockOffsetMs';

/** The phone's clock, corrected by its last known offset from the server's. */
export interface ServerClock {
  getNow: () => Date;
  toServerTime: (phoneTimeMs: number) => Date;
  loadOffset: () => Promise<void>;
  /** Call when a response that holds `serverTime` arrives; its request began at `requestStartMs`. */
  updateOffset: (serverTime: string, requestStartMs: number) => Promise<void>;
}

export function createServerClock(records: RecordStore): ServerClock {
  let offsetMs = 0;
  const toServerTime = (phoneTimeMs: number): Date => new Date(phoneTimeMs + offsetMs);

  return {
    toServerTime,
    getNow: () => toServerTime(Date.now()),
    async loadOffset() {
      offsetMs = (await records.readRecord(OFFSET_KEY, z.number())) ?? 0;
    },
    async updateOffset(serverTime, requestStartMs) {
      // The server read its clock at some point during the request, which bounds the offset.
      // Moving only as far as those bounds keeps a slow response from distorting a good estimate.
      const minOffsetMs = Date.parse(serverTime) - Date.now();
      const maxOffsetMs = Date.parse(serverTime) - requestStartMs;
      if (offsetMs >= minOffsetMs && offsetMs <= maxOffsetMs) return;
      offsetMs = offsetMs < minOffsetMs ? minOffsetMs : maxOffsetMs;
      await records.writeRecord(OFFSET_KEY, offsetMs);
    },
  };
}
