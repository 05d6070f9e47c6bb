import { normalizeIdentifier } from '../../server/src/rules/identifiers';
import { lookUpPilgrims, type LookupResult } from '../services/reception/lookUpPilgrims';
import { useAppServices } from './useAppServices';

/** Returns a function that looks up typed or scanned text, online or offline. */
export function usePilgrimLookup(): (text: string) => Promise<LookupResult> {
  const services = useAppServices();
  return (text) => lookUpPilgrims(services, normalizeIdentifier(text));
}
