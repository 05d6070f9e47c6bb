import { normalizeText } from './text.ts';

export const PASSPORT_NO_PATTERN = /^[A-Z0-9]{6,12}$/;
export const NATIONAL_ID_PATTERN = /^\d{10}$/;
export const FLIGHT_CODE_PATTERN = /^([A-Z]{3}|[A-Z0-9]{2})0*(\d{1,4}[A-Z]?)$/;
export const AIRPORT_CODE_PATTERN = /^[A-Z]{3}$/;
export const PHONE_NUMBER_PATTERN = /^\+?[\d ()-]{5,24}$/;

/** Returns the stored and compared form of a passport number, national ID or card code. */
export function normalizeIdentifier(identifier: string): string {
  return normalizeText(identifier).toUpperCase();
}

/** Removes separators and leading zeros: `xy-0412` becomes `XY412`. */
export function normalizeFlightCode(flightCode: string): string {
  return normalizeIdentifier(flightCode).replace(/[\s-]/g, '').replace(FLIGHT_CODE_PATTERN, '$1$2');
}
