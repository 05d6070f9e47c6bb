import type { Flight } from '../../src/modules/flights/schemas.ts';
import { createFlight } from '../../src/modules/flights/service.ts';
import type { FlightStatus } from '../../src/rules/enums.ts';
import { getDayRange, getOperationalDate, MINUTE_MS } from '../../src/rules/operationalDay.ts';
import type { ServiceContext } from '../../src/runtime.ts';
import type namesByNationality from './names.json';

interface FlightScenario {
  flightCode: string;
  originIata: string;
  arrivalIata: string;
  status: FlightStatus;
  nationality: keyof typeof namesByNationality;
  groupPrefix: string;
  pilgrimCount: number;
  expectedCount?: number;
  delayMinutes?: number;
  /** Each count takes that many pilgrims from the top of the manifest. */
  receivedCount?: number;
  housing?: { hotelName: string; checkedInCount: number; checkedOutCount: number };
}

export interface SeededFlight {
  flight: Flight;
  scenario: FlightScenario;
}

// prettier-ignore
const SCENARIOS: FlightScenario[] = [
  { flightCode: 'XY118', originIata: 'DAC', arrivalIata: 'JED', status: 'landed', nationality: 'BD', groupPrefix: 'Dhaka ', pilgrimCount: 320, receivedCount: 320, housing: { hotelName: 'Red Sea Transit Hotel', checkedInCount: 320, checkedOutCount: 90 } },
  { flightCode: 'XY590', originIata: 'CAI', arrivalIata: 'JED', status: 'landed', nationality: 'EG', groupPrefix: 'فوج النور ', pilgrimCount: 330, receivedCount: 327, housing: { hotelName: 'Dar Al Safwa', checkedInCount: 315, checkedOutCount: 0 } },
  { flightCode: 'XY305', originIata: 'IST', arrivalIata: 'MED', status: 'landed', nationality: 'TR', groupPrefix: 'Konya ', pilgrimCount: 290, receivedCount: 290, housing: { hotelName: 'Taibah Gardens', checkedInCount: 225, checkedOutCount: 0 } },
  { flightCode: 'XY412', originIata: 'CGK', arrivalIata: 'JED', status: 'landed', nationality: 'ID', groupPrefix: 'Jakarta 12/', pilgrimCount: 450, receivedCount: 270, housing: { hotelName: 'Ajyad Towers', checkedInCount: 135, checkedOutCount: 0 } },
  { flightCode: 'XY207', originIata: 'LHE', arrivalIata: 'JED', status: 'active', nationality: 'PK', groupPrefix: 'Lahore ', pilgrimCount: 420, delayMinutes: 40 },
  { flightCode: 'XY833', originIata: 'KNO', arrivalIata: 'MED', status: 'scheduled', nationality: 'ID', groupPrefix: 'Medan 7/', pilgrimCount: 393 },
  { flightCode: 'XY761', originIata: 'KAN', arrivalIata: 'MED', status: 'scheduled', nationality: 'NG', groupPrefix: 'Kano ', pilgrimCount: 425, expectedCount: 440 },
  { flightCode: 'XY644', originIata: 'CMN', arrivalIata: 'JED', status: 'scheduled', nationality: 'MA', groupPrefix: 'فوج الرباط ', pilgrimCount: 372 },
];

/** Spreads landed flights over the part of the day before `now`, and the others over the rest. */
function computeArrivalMs(scenario: FlightScenario, now: Date): number {
  const day = getDayRange(getOperationalDate(now));
  const isLanded = scenario.status === 'landed';
  const [start, end] = isLanded ? [day.start, now] : [now, day.end];
  const peers = SCENARIOS.filter((peer) => (peer.status === 'landed') === isLanded);
  const fraction = (peers.indexOf(scenario) + (isLanded ? 0.9 : 0.3)) / peers.length;
  const arrivalMs = start.getTime() + fraction * (end.getTime() - start.getTime());
  return arrivalMs - (arrivalMs % (5 * MINUTE_MS));
}

export async function seedFlights({ db, now }: ServiceContext): Promise<SeededFlight[]> {
  const seededFlights: SeededFlight[] = [];
  for (const scenario of SCENARIOS) {
    const { flightCode, originIata, arrivalIata, status, delayMinutes = 0 } = scenario;
    const arrivalMs = computeArrivalMs(scenario, now);
    const flight = await createFlight(db, {
      flightCode,
      originIata,
      arrivalIata,
      status,
      scheduledArrival: new Date(arrivalMs - delayMinutes * MINUTE_MS),
      estimatedArrival: delayMinutes ? new Date(arrivalMs) : null,
      expectedCount: scenario.expectedCount ?? scenario.pilgrimCount,
    });
    seededFlights.push({ flight, scenario });
  }
  return seededFlights;
}
