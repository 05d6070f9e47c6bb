import type { Phone } from './phone';

/** From Pilgrim Detail, walks city → hotel → room in the hotel that `createTestRoom` makes by default. */
export async function chooseRoom(phone: Phone, room: { number: string }) {
  await phone.pressButton(/^(House pilgrim|Move)$/);
  await phone.pressButton('Makkah');
  await phone.pressText('Dar Al Safwa');
  await phone.pressText(`Room ${room.number}`);
}
