import {
  createMany,
  createTestPilgrim,
  createTestStay,
} from '../../server/tests/support/factories';
import {
  createHotelWithRooms,
  createReceivedGroup,
} from '../../server/tests/support/housingFactories';
import { chooseHotel, openHousing, shareRoomingList } from '../support/housingSteps';
import { test } from '../support/screenshotFixtures';

const A4_PRINTABLE_PIXELS = { width: 703, height: 1017 };

test('check-in @main', async ({ phone, phone: { t }, signInWithDevData, captureScreen }) => {
  await signInWithDevData('supervisor');
  await phone.lookUp('AB1234567');
  await captureScreen('housing-1-pilgrim-expected');
  await phone.pressButton(t('pilgrims.markReceived'));
  await captureScreen('housing-2-pilgrim-received', { showsToast: true });
  await phone.pressButton(t('pilgrims.house'));
  await captureScreen('housing-3-city');
  await phone.pressButton(t('housing.cityName.Makkah'));
  await captureScreen('housing-4-hotel');
  await phone.pressText('Dar Al Safwa');
  await phone.page.getByRole('radio').first().click();
  await captureScreen('housing-5-room');
  await phone.fillField(t('housing.roomNumber'), '11');
  await phone.pressText(t('housing.roomTitle', { number: '110' }));
  await captureScreen('housing-6-room-refused');
  await phone.fillField(t('housing.roomNumber'), '920');
  await phone.pressText(t('housing.roomTitle', { number: '920' }));
  await phone.pressButton(t('housing.confirmCheckIn'));
  await captureScreen('housing-7-pilgrim-housed');
  await phone.pressButton(t('housing.checkOut'));
  await captureScreen('housing-8-check-out');
  await phone.pressButton(t('housing.confirmCheckOut'));
  await phone.getText(t('pilgrims.event.checkedOut')).scrollIntoViewIfNeeded();
  await captureScreen('housing-9-pilgrim-history');
});

test('group @main', async ({ phone, phone: { t }, signInWithDevData, captureScreen }) => {
  await signInWithDevData('supervisor');
  await openHousing(phone);
  await captureScreen('housing-group-1-list');
  await phone.pressText('Jakarta 12/4');
  await captureScreen('housing-group-2-waiting');
  await phone.pressButton(t('housing.group.house'));
  await captureScreen('housing-group-3-city');
  await chooseHotel(phone, { city: 'Makkah', name: 'Aziziyah Residence' });
  await captureScreen('housing-group-4-plan');
  await phone.page
    .getByRole('button', { name: t('housing.plan.oneFamily') })
    .first()
    .click();
  await captureScreen('housing-group-5-planned-room');
  await phone.page.getByRole('dialog').getByRole('button').last().click();
  await captureScreen('housing-group-6-reassign');
  await phone.pressButton(t('common.close'));
  await phone.pressButton(t('housing.plan.confirmCheckIn', { count: 45 }));
  await phone.getButton(t('housing.group.move')).waitFor();
  await captureScreen('housing-group-7-housed');
  await phone.pressButton(t('housing.checkOut'));
  await captureScreen('housing-group-8-check-out');
  await phone.pressButton(t('housing.confirmCheckOut'));
  await phone.getButton(t('housing.continueToNextCity')).waitFor();
  await captureScreen('housing-group-9-checked-out');
});

test('plan states @main', async ({ phone, phone: { t }, admin, captureScreen }) => {
  await phone.signIn(admin);
  await openHousing(phone);
  await captureScreen('housing-plan-1-no-groups');
  const hotel = await createHotelWithRooms(admin, [{}, {}]);
  await createReceivedGroup(admin, 4);
  await createReceivedGroup(admin, 1, {
    gender: 'f',
    fullName: 'Siti Nurhaliza Rahmawati binti Muhammad Abdurrahman Wijayanto',
  });
  await createTestPilgrim(admin, { groupName: 'Solo 24' });
  await phone.launch('/housing');
  await phone.pressText('Solo 24');
  await phone.pressButton(t('housing.group.house'));
  await chooseHotel(phone, hotel);
  await captureScreen('housing-plan-2-left-out');
  await createMany(4, (index) => createTestStay(admin, hotel.rooms[index % 2].id));
  await phone.pressButton(t('housing.plan.confirmCheckIn', { count: 4 }));
  await phone.getButton(t('housing.plan.replan')).waitFor();
  await captureScreen('housing-plan-3-room-filled');
  await phone.pressButton(t('housing.plan.replan'));
  await captureScreen('housing-plan-4-hotel-full');
});

test('hotel @main', async ({ phone, phone: { t }, signInWithDevData, captureScreen }) => {
  await signInWithDevData('supervisor');
  await openHousing(phone);
  await phone.chooseOption(t('housing.segment.hotels'));
  await phone.pressText('Dar Al Safwa');
  await captureScreen('housing-hotel-1-rooms');
  await phone.pressText('102');
  await captureScreen('housing-hotel-2-occupants');
  await phone.page.getByRole('dialog').getByRole('button').last().click();
  await captureScreen('housing-hotel-3-actions');
  await phone.pressButton(t('housing.swap.title'));
  await captureScreen('housing-hotel-4-no-swap');
  await phone.goBack();
  await phone.pressText('107');
  await phone.page.getByRole('dialog').getByRole('button').last().click();
  await phone.pressButton(t('housing.swap.title'));
  await phone.getLabelled(t('housing.swap.search')).waitFor();
  await phone.page.getByRole('radio').first().click();
  await captureScreen('housing-hotel-5-swap');
  await phone.goBack();
  await phone.chooseOption(t('housing.segment.guests'));
  await captureScreen('housing-hotel-6-guests');
  await phone.pressButton(t('housing.roomingList.share'));
  await captureScreen('housing-hotel-7-share');
});

test('rooming list', async ({ phone, phone: { t, page }, signInWithDevData, captureScreen }) => {
  await signInWithDevData('supervisor');
  await openHousing(phone);
  await phone.chooseOption(t('housing.segment.hotels'));
  await phone.pressText('Dar Al Safwa');
  const html = await shareRoomingList(phone, 'pdf');
  await page.route('**/rooming-list', (route) =>
    route.fulfill({ contentType: 'text/html', body: html }),
  );
  await page.setViewportSize(A4_PRINTABLE_PIXELS);
  await phone.launch('/rooming-list');
  await captureScreen('housing-rooming-list');
});

test('pilgrims who need a room @main', async ({
  phone,
  phone: { t },
  signInWithDevData,
  captureScreen,
}) => {
  await signInWithDevData('supervisor');
  await openHousing(phone);
  await phone.chooseOption(t('housing.segment.needsRoom'));
  await captureScreen('housing-needs-room');
  await phone.pressButton(t('housing.select'));
  await phone.page.getByRole('checkbox').nth(0).click();
  await phone.page.getByRole('checkbox').nth(2).click();
  await captureScreen('housing-needs-room-selection');
  await phone.setOffline(true);
  await phone.launch('/housing');
  await phone.getText(t('errors.connectionNeeded')).waitFor();
  await captureScreen('housing-offline');
});
