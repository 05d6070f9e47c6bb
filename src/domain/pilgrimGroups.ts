import type { GroupArrival, GroupSummary, Pilgrim, PilgrimStatus } from '../api/generated/api';

/** A group is a name on one flight or, without a flight, on one arrival date. */
export type GroupReference = { groupName: string; flightId?: string; arrivalDate?: string };

export interface ListedGroup extends GroupSummary {
  arrival: GroupArrival;
}

export function toGroupReference({ groupName, arrival }: ListedGroup): GroupReference {
  return arrival.flightId
    ? { groupName, flightId: arrival.id }
    : { groupName, arrivalDate: arrival.id };
}

const MEMBER_STATUS_ORDER: PilgrimStatus[] = ['received', 'expected', 'housed', 'checkedOut'];

/** Sorts those who need a room first, and the housed by hotel. */
export function sortGroupMembers(members: readonly Pilgrim[]): Pilgrim[] {
  return [...members].sort(
    (first, second) =>
      MEMBER_STATUS_ORDER.indexOf(first.status) - MEMBER_STATUS_ORDER.indexOf(second.status) ||
      (first.hotelName ?? '').localeCompare(second.hotelName ?? '') ||
      first.fullName.localeCompare(second.fullName),
  );
}
