import { getOperationalDate } from '../server/src/rules/operationalDay';
import {
  createTestFlight,
  createTestGuide,
  createTestPilgrim,
} from '../server/tests/support/factories';
import { encodeBoardingPass } from '../tests/support/boardingPasses';
import { test as baseTest, expect } from './support/fixtures';

const test = baseTest.extend({
  /** Two pilgrims of flight XY412, cached on a phone that has since gone offline. */
  async pilgrims({ phone, admin, supervisor }, provide) {
    const flight = await createTestFlight(admin, { flightCode: 'XY412' });
    const guide = await createTestGuide(admin, { phone: '+966500001234' });
    const fields = { flightId: flight.id, guideId: guide.id, groupName: 'Solo 1' };
    const pilgrims = [
      await createTestPilgrim(admin, {
        ...fields,
        fullName: 'Muhammad Abdurrahman',
        cardCode: 'C-0001',
        birthYear: 1958,
      }),
      await createTestPilgrim(admin, { ...fields, fullName: 'Budi Santoso', cardCode: 'C-0002' }),
    ];
    await phone.signIn(supervisor);
    await phone.setOffline(true);
    await phone.openTab('Receive');
    await provide(pilgrims);
  },
});

async function startContinuousScanning(phone) {
  await phone.chooseOption('Continuous');
  await phone.pressText('XY412');
}

test('continuous scanning receives each card with no tap', async ({ phone, admin, pilgrims }) => {
  await startContinuousScanning(phone);
  for (const [index, { cardCode }] of pilgrims.entries()) {
    await phone.showQrCode(cardCode);
    await expect(phone.getText(`${index + 1}/2`)).toBeVisible();
  }
  await phone.setOffline(false);
  await expect.poll(async () => (await admin.get('/dashboard')).body.receivedCount).toBe(2);
});

test('an offline undo follows its receive into the history', async ({
  phone,
  admin,
  pilgrims: [pilgrim],
}) => {
  await startContinuousScanning(phone);
  await phone.showQrCode(pilgrim.cardCode);
  await phone.pressButton('Undo');
  await expect(phone.getText('Undone')).toBeVisible();
  await phone.setOffline(false);
  await expect
    .poll(async () => (await admin.get(`/pilgrims/${pilgrim.id}/events`)).body.items)
    .toMatchObject([{ kind: 'receiveUndone' }, { kind: 'received' }]);
});

test('a hardware scanner opens one pilgrim after another with no tap on the field', async ({
  phone,
  pilgrims,
}) => {
  await phone.getLabelled('Passport number').focus();
  for (const { cardCode, fullName } of pilgrims) {
    await expect(phone.getLabelled('Passport number')).toBeFocused();
    await phone.page.keyboard.type(`${cardCode}\n`);
    await expect(phone.getByRole('heading', fullName)).toBeVisible();
    await phone.goBack();
  }
});

test('a name search finds another spelling and receives nobody by itself', async ({
  phone,
  pilgrims: [pilgrim],
}) => {
  await phone.pressButton('Find without a document');
  await phone.fillField('Name, group or number', 'abdul rahman mohammed');
  await phone.pressButton(new RegExp(`^${pilgrim.fullName}.*XY412.*Solo 1 · Born 1958`));
  await expect(phone.getButton('Mark received')).toBeVisible();
});

test('a boarding pass with a truncated name gives a candidate to confirm', async ({
  phone,
  pilgrims: [pilgrim],
}) => {
  await startContinuousScanning(phone);
  await phone.showQrCode(
    encodeBoardingPass(
      'ABDURRAHMAN/MOHAMMED MR',
      getOperationalDate(new Date(pilgrim.flightArrivalAt)),
    ),
  );
  await phone.pressText(pilgrim.fullName);
  await expect(phone.getText('1/2')).toBeVisible();
});

test("two taps from the Dashboard list who is missing, with the guide's phone", async ({
  phone,
  pilgrims,
}) => {
  await phone.lookUp(pilgrims[0].cardCode);
  await phone.pressButton('Mark received');
  await phone.goBack();
  await phone.openTab('Dashboard');
  await phone.pressText('XY412');
  await phone.chooseOption('Still expected 1');
  await expect(phone.getText(/1 pilgrim · Hendra Wijaya\s\+966500001234/)).toBeVisible();
  await expect(phone.getText(pilgrims[1].fullName)).toBeVisible();
  await expect(phone.getText(pilgrims[0].fullName)).toBeHidden();
});

test('an issue reported offline is seen and resolved by a lead', async ({
  phone,
  addPhone,
  lead,
  pilgrims: [pilgrim],
}) => {
  await phone.lookUp(pilgrim.cardCode);
  await phone.pressButton('Report issue');
  await phone.chooseOption('Medical');
  await phone.fillField('What happened?', 'Needs insulin');
  await phone.pressButton('Send report');
  await expect(phone.getText('Offline – 1 change waiting')).toBeVisible();
  await phone.setOffline(false);
  await expect.poll(async () => (await lead.get('/issues')).body.items).toHaveLength(1);

  const leadPhone = await addPhone();
  await leadPhone.signIn(lead);
  await leadPhone.pressButton('Open issues: 1');
  await expect(leadPhone.getText('Needs insulin')).toBeVisible();
  await leadPhone.pressButton('Resolve');
  await leadPhone.pressButton('Mark resolved');
  await expect(leadPhone.getText('No open issues')).toBeVisible();
});
