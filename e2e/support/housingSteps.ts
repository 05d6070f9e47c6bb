import { readFile } from 'node:fs/promises';
import type { Phone } from './phone';

/** From Pilgrim Detail, walks city → hotel → room in the hotel that `createTestRoom` makes by default. */
export async function chooseRoom(phone: Phone, room: { number: string }) {
  await phone.pressButton(/^(House pilgrim|Move)$/);
  await chooseHotel(phone, { city: 'Makkah', name: 'Dar Al Safwa' });
  await phone.pressText(`Room ${room.number}`);
}

export async function openHousing(phone: Phone) {
  await phone.openTab(phone.t('settings.more'));
  await phone.pressButton(phone.t('housing.title'));
}

export async function chooseHotel(phone: Phone, { city, name }: { city: string; name: string }) {
  await phone.pressButton(phone.t(`housing.cityName.${city}`));
  await phone.pressText(name);
}

/** Returns the shared file's text. For a PDF, the preview gives its HTML source. */
export async function shareRoomingList(phone: Phone, format: 'pdf' | 'csv') {
  await phone.pressButton(phone.t('housing.roomingList.share'));
  const downloadPromise = phone.page.waitForEvent('download');
  await phone.pressButton(phone.t(`housing.roomingList.${format}`));
  return readFile(await (await downloadPromise).path(), 'utf8');
}
