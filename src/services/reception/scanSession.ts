import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ScanSignal } from '../../adapters/scanFeedback';
import type { Pilgrim } from '../../api/generated/api';
import type { AppServices } from '../appServices';
import { applyQueuedOps } from './applyQueuedOps';
import { classifyInput, type CandidateResult, type MissResult } from './classifyInput';
import { enqueueReceive } from './enqueuePilgrimOps';

const MAX_LISTED_SCANS = 12;
/** A card can carry two codes, and a hardware scanner can fire twice. */
const SAME_CARD_TIMEOUT_MS = 3000;

export type ScanOutcome =
  | { kind: 'received'; pilgrim: Pilgrim; idempotencyKey: string }
  | { kind: 'alreadyReceived' | 'otherFlight' | 'notSaved'; pilgrim: Pilgrim }
  | { kind: 'notFound'; miss: MissResult };

export type Scan = ScanOutcome & { id: number; scannedAtMs: number };

/** A scan that waits for the user's decision; `text` is what was scanned. */
export type ScanQuestion = (CandidateResult | { kind: 'otherFlight'; pilgrim: Pilgrim }) & {
  text: string;
};

interface ScanSessionState {
  /** Newest first. */
  scans: Scan[];
  /** Oldest first. */
  questions: ScanQuestion[];
  pendingLookupCount: number;
}

export interface ScanSession {
  store: StoreApi<ScanSessionState>;
  handleInput: (text: string) => void;
  /** Takes the pilgrim to receive, or null to skip the scan. */
  answerQuestion: (question: ScanQuestion, pilgrim: Pilgrim | null) => void;
}

/**
 * Continuous scanning for one flight: each unambiguous card of that flight is received at once.
 * Neither a slow lookup nor an open question holds back the next card.
 */
export function createScanSession(services: AppServices, flightId: string): ScanSession {
  const { playSignal } = services.device.scanFeedback;
  const store = createStore<ScanSessionState>(() => ({
    scans: [],
    questions: [],
    pendingLookupCount: 0,
  }));
  const receiveMutex = new Mutex();

  function recordScan(outcome: ScanOutcome, signal?: ScanSignal): void {
    if (signal) playSignal(signal);
    store.setState(({ scans }) => ({
      scans: [{ ...outcome, id: (scans[0]?.id ?? 0) + 1, scannedAtMs: Date.now() }, ...scans].slice(
        0,
        MAX_LISTED_SCANS,
      ),
    }));
  }

  function removeQuestion(text: string): void {
    store.setState(({ questions }) => ({
      questions: questions.filter((question) => question.text !== text),
    }));
  }

  function addQuestion(question: ScanQuestion): void {
    playSignal('needsDecision');
    removeQuestion(question.text);
    store.setState(({ questions }) => ({ questions: [...questions, question] }));
  }

  /** Returns the pilgrim whose card was probably still in view at `timeMs`. */
  function findJustReceivedPilgrim(timeMs: number): Pilgrim | undefined {
    const [lastScan] = store.getState().scans;
    if (lastScan?.kind !== 'received') return undefined;
    return Math.abs(timeMs - lastScan.scannedAtMs) < SAME_CARD_TIMEOUT_MS
      ? lastScan.pilgrim
      : undefined;
  }

  async function receiveIfExpected(scannedPilgrim: Pilgrim): Promise<void> {
    // Another scan may have received the pilgrim since the lookup.
    const [pilgrim = scannedPilgrim] = applyQueuedOps(services.stores, [scannedPilgrim]);
    if (pilgrim.status !== 'expected') {
      if (findJustReceivedPilgrim(Date.now())?.id !== pilgrim.id)
        recordScan({ kind: 'alreadyReceived', pilgrim }, 'alreadyReceived');
      return;
    }
    try {
      const { idempotencyKey } = await enqueueReceive(services, pilgrim);
      recordScan({ kind: 'received', pilgrim, idempotencyKey }, 'received');
    } catch {
      recordScan({ kind: 'notSaved', pilgrim }, 'notFound');
    }
  }

  function receivePilgrim(pilgrim: Pilgrim): void {
    void receiveMutex.runExclusive(() => receiveIfExpected(pilgrim));
  }

  function handleMatch(text: string, pilgrim: Pilgrim): void {
    if (pilgrim.status === 'expected' && pilgrim.flightId !== flightId)
      addQuestion({ kind: 'otherFlight', pilgrim, text });
    else receivePilgrim(pilgrim);
  }

  async function handleInput(text: string): Promise<void> {
    const scannedAtMs = Date.now();
    store.setState((state) => ({ pendingLookupCount: state.pendingLookupCount + 1 }));
    const result = await classifyInput(services, { text });
    store.setState((state) => ({ pendingLookupCount: state.pendingLookupCount - 1 }));

    if (result.kind === 'match') return handleMatch(text, result.pilgrim);
    if (result.kind === 'candidates') return addQuestion({ ...result, text });
    const isSecondCodeOnCard =
      result.kind === 'unrecognized' && findJustReceivedPilgrim(scannedAtMs) !== undefined;
    if (!isSecondCodeOnCard) recordScan({ kind: 'notFound', miss: result }, 'notFound');
  }

  function answerQuestion(question: ScanQuestion, pilgrim: Pilgrim | null): void {
    removeQuestion(question.text);
    if (question.kind === 'candidates') {
      if (pilgrim) handleMatch(question.text, pilgrim);
    } else if (pilgrim) {
      receivePilgrim(pilgrim);
    } else {
      recordScan({ kind: 'otherFlight', pilgrim: question.pilgrim });
    }
  }

  return { store, answerQuestion, handleInput: (text) => void handleInput(text) };
}
