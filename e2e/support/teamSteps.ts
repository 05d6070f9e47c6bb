import type { Phone } from './phone';

/** Opens the sheet of the picker field with `label`, whatever its current value. */
export function openPicker(phone: Phone, label: string) {
  return phone.pressButton(new RegExp(`^${label}: `));
}

/** `riyadhTime` has the form `2027-04-21T10:00`. */
export async function pickDateTime(phone: Phone, label: string, riyadhTime: string) {
  await openPicker(phone, label);
  await phone.page.getByTestId('date-time-input').fill(riyadhTime);
  await phone.pressButton(phone.t('common.done'));
}
