import { readFile } from 'node:fs/promises';
import { createTestFlight, createTestPilgrim } from '../server/tests/support/factories';
import { chooseImportFile, openPicker, pickOption } from './support/adminSteps';
import { expect, test } from './support/fixtures';

const listPilgrims = async (admin) => (await admin.get('/pilgrims')).body.items;

test.beforeEach(async ({ phone, admin }) => {
  await phone.signIn(admin);
  await phone.launch('/admin/pilgrims/import');
});

test('a Windows-1256 file imports once its encoding is chosen', async ({ phone }) => {
  await chooseImportFile(phone, 'arabic-windows-1256.csv');
  await expect(phone.getText('Some letters are unreadable')).toBeVisible();
  await pickOption(phone, 'Encoding', 'Arabic (Windows-1256)');
  await phone.pressButton('Save 30 pilgrims');
  await expect(phone.getText('Saved: 30 new, 0 changed')).toBeVisible();
});

test('a nationality chosen for the file fills every row', async ({ phone }) => {
  await chooseImportFile(phone, 'kloter.csv');
  await openPicker(phone, 'Nationality');
  await phone.fillField('Search', 'indo');
  await phone.chooseOption('Indonesia');
  await expect(phone.getText('X5994173 · Male · Indonesia · SOC 24/1')).toBeVisible();
});

test('a column and a value mapped on the preview are saved', async ({ phone, admin }) => {
  await chooseImportFile(phone, ['Who,Passport,Sex,Nationality', 'Siti Aminah,X1000001,2,ID']);
  await openPicker(phone, 'Columns');
  await pickOption(phone, 'Who', 'Full name');
  await phone.pressButton('Done');
  await openPicker(phone, 'Unknown values');
  await pickOption(phone, 'Gender “2”', 'Female');
  await phone.pressButton('Done');
  await phone.pressButton('Save 1 pilgrim');
  await expect
    .poll(() => listPilgrims(admin))
    .toMatchObject([{ fullName: 'Siti Aminah', gender: 'f' }]);
});

test('a new row confirmed as the same person corrects their passport', async ({ phone, admin }) => {
  const flight = await createTestFlight(admin, { flightCode: 'XY412' });
  const { id } = await createTestPilgrim(admin, { flightId: flight.id });
  await chooseImportFile(phone, [
    'Name,Passport,Sex,Nationality,Flight',
    'Ahmad Fauzi,X1000001,M,ID,XY412',
  ]);
  await expect(phone.getButton('Save 1 pilgrim')).toBeDisabled();
  await openPicker(phone, 'Same person?');
  await phone.chooseOption('Same person');
  await phone.pressButton('Done');
  await phone.pressButton('Save 1 pilgrim');
  await expect.poll(() => listPilgrims(admin)).toMatchObject([{ id, passportNo: 'X1000001' }]);
});

test('the rows with errors are shared under the original header', async ({ phone }) => {
  await chooseImportFile(phone, 'operator-with-errors.csv');
  const download = phone.page.waitForEvent('download');
  await phone.pressButton('Share the rows with errors');
  const lines = (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
  expect(lines).toHaveLength(6);
  expect(lines.slice(0, 2)).toEqual([
    'Row,Problem,S.N.,GRP,FULL NAME,NAT.,PASSPORT NO.,PASSPORT EXPIRY,GENDER',
    '11,Passport number must be 6–12 letters and digits,9,1,Short Passport,PAK,C12,—,MR.',
  ]);
});

test("a workbook's second sheet imports as flights", async ({ phone }) => {
  await phone.launch('/admin/flights/import');
  await chooseImportFile(phone, 'operator-workbook.xlsx');
  await pickOption(phone, 'Sheet', /Flights/);
  await phone.pressButton('Save 1 flight');
  await expect(phone.getText('Saved: 1 new, 0 changed')).toBeVisible();
});

test('an ambiguous date asks once for the whole schedule', async ({ phone }) => {
  await phone.launch('/admin/flights/import');
  await chooseImportFile(phone, [
    'Flight,From,To,Date,Time',
    'XY1,CGK,JED,05/04/2027,14:30',
    'XY2,CGK,JED,06/04/2027,09:00',
  ]);
  await pickOption(phone, 'Dates like 05/04/2027', 'Day, then month');
  await expect(phone.getText('CGK · JED · 6 Apr 2027, 09:00')).toBeVisible();
  await expect(phone.getButton('Save 2 flights')).toBeEnabled();
});
