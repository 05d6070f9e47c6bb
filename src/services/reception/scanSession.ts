import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ScanSignal } from '../../adapters/scanFeedback';
import type { Pilgrim } from '../../api/generated/api';
import type { AppServices } from '../appServices';
import { classifyInput, type CandidateResult, type MissResult } from './classifyInput';
import { enqueueReceive } from './enqueuePilgrimOps';

const MAX_LISTED_SCANS = 12;
/** A card can carry two codes, and a hardware scanner can fire twice. */
const SAME_PILGRIM_TIMEOUT_MS = 3000;

export type ScanOutcome =
  | { kind: 'received' | 'alreadyReceived' | 'otherFlight' | 'notSaved'; pilgrim: Pilgrim }
  | { kind: 'notFound'; miss: MissResult };

export type Scan = ScanOutcome & { id: number; scannedAtMs: number };

type ScanQuestion = CandidateResult | { kind: 'otherFlight'; pilgrim: Pilgrim };

/** `resolve` takes the pilgrim to receive, or null to skip the scan. */
export type ScanDecision = ScanQuestion & {
  resolve: (pilgrim: Pilgrim | null) => void;
};

interface ScanSessionState {
  /** Newest first. */
  scans: Scan[];
  decision: ScanDecision | null;
}

export interface ScanSession {
  store: StoreApi<ScanSessionState>;
  /** Inputs are handled in order. Resolves once this one has its outcome, after any decision. */
  handleInput: (text: string) => Promise<void>;
}

/** Continuous scanning for one flight: each unambiguous card of that flight is received at once. */
export function createScanSession(services: AppServices, flightId: string): ScanSession {
  const { playSignal } = services.device.scanFeedback;
  const store = createStore<ScanSessionState>(() => ({ scans: [], decision: null }));
  const inputMutex = new Mutex();

  function recordScan(outcome: ScanOutcome, signal?: ScanSignal): void {
    if (signal) playSignal(signal);
    store.setState(({ scans }) => ({
      scans: [{ ...outcome, id: (scans[0]?.id ?? 0) + 1, scannedAtMs: Date.now() }, ...scans].slice(
        0,
        MAX_LISTED_SCANS,
      ),
    }));
  }

  async function awaitDecision(question: ScanQuestion): Promise<Pilgrim | null> {
    playSignal('needsDecision');
    const chosenPilgrim = await new Promise<Pilgrim | null>((resolve) =>
      store.setState({ decision: { ...question, resolve } }),
    );
    store.setState({ decision: null });
    return chosenPilgrim;
  }

  function repeatsLastScan(pilgrim: Pilgrim): boolean {
    const [lastScan] = store.getState().scans;
    return (
      lastScan?.kind === 'received' &&
      lastScan.pilgrim.id === pilgrim.id &&
      Date.now() - lastScan.scannedAtMs < SAME_PILGRIM_TIMEOUT_MS
    );
  }

  async function handlePilgrim(pilgrim: Pilgrim): Promise<void> {
    if (pilgrim.status !== 'expected') {
      if (!repeatsLastScan(pilgrim))
        recordScan({ kind: 'alreadyReceived', pilgrim }, 'alreadyReceived');
      return;
    }
    if (pilgrim.flightId !== flightId && !(await awaitDecision({ kind: 'otherFlight', pilgrim }))) {
      return recordScan({ kind: 'otherFlight', pilgrim });
    }
    try {
      await enqueueReceive(services, pilgrim);
      recordScan({ kind: 'received', pilgrim }, 'received');
    } catch {
      recordScan({ kind: 'notSaved', pilgrim }, 'notFound');
    }
  }

  async function handleInput(text: string): Promise<void> {
    const result = await classifyInput(services, { text });
    if (result.kind === 'match') return handlePilgrim(result.pilgrim);
    if (result.kind !== 'candidates')
      return recordScan({ kind: 'notFound', miss: result }, 'notFound');
    const chosenPilgrim = await awaitDecision(result);
    if (chosenPilgrim) await handlePilgrim(chosenPilgrim);
  }

  return { store, handleInput: (text) => inputMutex.runExclusive(() => handleInput(text)) };
}
