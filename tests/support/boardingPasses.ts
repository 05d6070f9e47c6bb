import { encode } from 'bcbp';

/** Encodes a one-leg IATA boarding pass for XY412 that departs on `date` (`YYYY-MM-DD`). */
export function encodeBoardingPass(passengerName: string, date: string) {
  const leg = {
    operatingCarrierPNR: 'ABC123',
    departureAirport: 'CGK',
    arrivalAirport: 'JED',
    operatingCarrierDesignator: 'XY',
    flightNumber: '0412',
    flightDate: new Date(`${date}T12:00:00Z`),
    compartmentCode: 'Y',
    seatNumber: '031A',
    checkInSequenceNumber: '0025',
    passengerStatus: '1',
  };
  return encode({ data: { passengerName, legs: [leg] } });
}
