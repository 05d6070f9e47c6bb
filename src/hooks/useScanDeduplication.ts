import { useEffect, useRef } from 'react';

/** A code counts as presented again only after it has been out of view for this long. */
const REPEAT_TIMEOUT_MS = 3000;

/**
 * A hand-held camera reports the same card many times a second. Returns a handler that calls
 * `onScan` once per presentation of a card, and never while an earlier call is pending.
 */
export function useScanDeduplication(
  onScan: (text: string) => Promise<unknown>,
  isActive: boolean,
): (text: string) => void {
  // Refs, because the next event arrives before a state update renders.
  const lastSeenMsByTextRef = useRef(new Map<string, number>());
  const lastAcceptedTextRef = useRef<string | null>(null);
  const isBusyRef = useRef(false);

  // The card that opened a pilgrim is often still in view when the user comes back.
  useEffect(() => {
    if (isActive && lastAcceptedTextRef.current)
      lastSeenMsByTextRef.current = new Map([[lastAcceptedTextRef.current, Date.now()]]);
  }, [isActive]);

  return (text) => {
    const lastSeenMsByText = lastSeenMsByTextRef.current;
    const isStillInView = Date.now() - (lastSeenMsByText.get(text) ?? 0) < REPEAT_TIMEOUT_MS;
    // A new card during a pending call stays unrecorded, so that its next event is accepted.
    if (isBusyRef.current && !isStillInView) return;
    lastSeenMsByText.set(text, Date.now());
    if (isStillInView) return;

    lastAcceptedTextRef.current = text;
    isBusyRef.current = true;
    void onScan(text).finally(() => {
      isBusyRef.current = false;
    });
  };
}
