import { sortByNearestArrival } from '../../../server/src/rules/arrivalOrder';
import {
  NATIONAL_ID_PATTERN,
  normalizeIdentifier,
  PASSPORT_NO_PATTERN,
} from '../../../server/src/rules/identifiers';
import { MAX_CARD_CODE_LENGTH } from '../../../server/src/rules/limits';
import type { Pilgrim } from '../../api/generated/api';
import {
  findPassCandidates,
  isPassForFlight,
  parseBoardingPass,
  type BoardingPass,
} from '../../domain/boardingPass';
import { lookUpCachedPilgrims } from '../../domain/pilgrimCache';
import type { ServiceDependencies } from '../serviceDependencies';
import { applyQueuedOps } from './applyQueuedOps';

const SERVER_LOOKUP_TIMEOUT_MS = 3000;
const URL_START = /^[A-Z]+:\/\//;
const DOCUMENT_PATTERNS = { nationalId: NATIONAL_ID_PATTERN, passportNo: PASSPORT_NO_PATTERN };

export type DocumentType = keyof typeof DOCUMENT_PATTERNS;

export interface ReceptionInput {
  text: string;
  /** Set for typed text. Its format is checked only after nothing has matched. */
  documentType?: DocumentType;
}

/** Several exact matches, or the names that fit a boarding pass: the user must choose. */
export interface CandidateResult {
  kind: 'candidates';
  pilgrims: Pilgrim[];
  boardingPass?: BoardingPass;
}

export type MissResult =
  // `scope` says what was searched: the server, only this phone's cache, or nothing at all.
  | { kind: 'notFound'; scope: 'server' | 'cache' | 'none' }
  | { kind: 'invalidFormat'; documentType: DocumentType }
  | { kind: 'unrecognized' }
  | { kind: 'passForUnlistedFlight' | 'passNameNotFound'; boardingPass: BoardingPass };

export type InputResult = { kind: 'match'; pilgrim: Pilgrim } | CandidateResult | MissResult;

/** Resolves to null on failure or timeout. The request itself runs on, to set the connection status. */
function lookUpOnServer(
  { api, queryClient }: ServiceDependencies,
  identifier: string,
): Promise<Pilgrim[] | null> {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve(null), SERVER_LOOKUP_TIMEOUT_MS);
    api
      .lookUpPilgrims({ q: identifier })
      .then(({ data }) => {
        for (const pilgrim of data.items)
          queryClient.setQueryData(['pilgrim', pilgrim.id], pilgrim);
        resolve(data.items);
      })
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timeoutId));
  });
}

/** A card code wins over an equal document number. Returns null if there is no match. */
function classifyMatches(
  { clock, stores }: ServiceDependencies,
  identifier: string,
  matches: Pilgrim[],
): InputResult | null {
  const cardHolders = matches.filter((match) => match.cardCode === identifier);
  const pilgrims = applyQueuedOps(
    stores,
    sortByNearestArrival(cardHolders.length > 0 ? cardHolders : matches, clock.getNow()),
  );
  if (pilgrims.length > 1) return { kind: 'candidates', pilgrims };
  return pilgrims[0] ? { kind: 'match', pilgrim: pilgrims[0] } : null;
}

function classifyBoardingPass(
  { stores }: ServiceDependencies,
  boardingPass: BoardingPass,
): InputResult {
  const cache = stores.pilgrimCache.getState();
  if (!cache.manifest) return { kind: 'notFound', scope: 'none' };
  const flights = cache.manifest.flights.filter((flight) => isPassForFlight(boardingPass, flight));
  if (flights.length === 0) return { kind: 'passForUnlistedFlight', boardingPass };
  const passengers = flights.flatMap((flight) => cache.partitions.get(flight.id)?.pilgrims ?? []);
  const pilgrims = applyQueuedOps(stores, findPassCandidates(boardingPass, passengers));
  return pilgrims.length > 0
    ? { kind: 'candidates', pilgrims, boardingPass }
    : { kind: 'passNameNotFound', boardingPass };
}

/**
 * Resolves text from the camera, a hardware scanner or the keyboard. It answers from the cache at
 * once, waits for the server only after a miss, and never receives anyone.
 */
export async function classifyInput(
  dependencies: ServiceDependencies,
  { text, documentType }: ReceptionInput,
): Promise<InputResult> {
  const identifier = normalizeIdentifier(text);
  const cache = dependencies.stores.pilgrimCache.getState();
  const cachedResult = classifyMatches(
    dependencies,
    identifier,
    lookUpCachedPilgrims(cache, identifier),
  );
  if (cachedResult) return cachedResult;

  const boardingPass = parseBoardingPass(identifier, dependencies.clock.getNow());
  if (boardingPass) return classifyBoardingPass(dependencies, boardingPass);
  if (identifier.length > MAX_CARD_CODE_LENGTH || identifier.includes('\0'))
    return { kind: 'unrecognized' };

  const serverMatches = identifier === '' ? [] : await lookUpOnServer(dependencies, identifier);
  const serverResult = classifyMatches(dependencies, identifier, serverMatches ?? []);
  if (serverResult) return serverResult;

  if (URL_START.test(identifier)) return { kind: 'unrecognized' };
  if (documentType && !DOCUMENT_PATTERNS[documentType].test(identifier))
    return { kind: 'invalidFormat', documentType };
  if (serverMatches) return { kind: 'notFound', scope: 'server' };
  return { kind: 'notFound', scope: cache.partitions.size > 0 ? 'cache' : 'none' };
}
