import { readFileSync } from 'node:fs';
import { createTestFlight } from '../../server/tests/support/factories';
import { chooseImportFile, openPicker, pickOption } from '../support/adminSteps';
import { test } from '../support/screenshotFixtures';

test('corrected manifest @main', async ({ phone, phone: { t }, admin, captureScreen }) => {
  const flight = await createTestFlight(admin, { flightCode: 'XY412' });
  const rows = readFileSync('dev/manifests/template-450.csv', 'utf8')
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  await admin.post('/pilgrims/import', {
    rows: rows.slice(0, 436),
    defaults: { flightId: flight.id },
  });
  const setCell = (rowNumber: number, header: string, value: string) =>
    (rows[rowNumber - 1][rows[0].indexOf(header)] = value);
  setCell(17, 'passportNo', 'C12');
  setCell(88, 'gender', '');
  setCell(203, 'nationality', 'Indo');
  setCell(30, 'passportNo', 'X7000001');
  setCell(31, 'groupName', 'Solo 24/9');
  setCell(40, 'passportNo', 'X7000002');
  setCell(40, 'cardCode', '');
  setCell(50, 'nationalId', '3.27E+15');
  rows.splice(400, 2);

  await phone.signIn(admin);
  await phone.launch('/admin/pilgrims/import');
  await captureScreen('import-1-start');
  await chooseImportFile(
    phone,
    rows.map((cells) => cells.join(',')),
  );
  await pickOption(phone, t('pilgrims.field.flight'), /XY412/);
  await captureScreen('import-2-errors');
  for (const section of ['warnings', 'created', 'updated', 'absent']) {
    await phone.chooseOption(new RegExp(`^${t(`imports.section.${section}`)}`));
    await captureScreen(`import-3-${section}`);
  }
  for (const [name, label] of Object.entries({
    columns: t('imports.columns'),
    values: t('imports.unknownValues'),
    matches: t('imports.match.title'),
  })) {
    await openPicker(phone, label);
    await captureScreen(`import-4-${name}`);
    await phone.pressButton(t('common.close'));
  }
});

test('files that need an answer', async ({ phone, admin, captureScreen }) => {
  await phone.signIn(admin);
  for (const [name, kind, file] of [
    ['pdf', 'pilgrims', ['%PDF-1.7']],
    ['empty', 'pilgrims', ['Name,Passport']],
    ['encoding', 'pilgrims', 'arabic-windows-1256.csv'],
    ['nationality', 'pilgrims', 'kloter.csv'],
    ['schedule', 'flights', 'flight-schedule.csv'],
    ['date-order', 'flights', ['Flight,From,To,Date,Time', 'XY1,CGK,JED,05/04/2027,14:30']],
  ]) {
    await phone.launch(`/admin/${kind}/import`);
    await chooseImportFile(phone, file);
    await captureScreen(`import-5-${name}`);
  }
});

test('import in progress and offline', async ({ phone, admin, captureScreen }) => {
  await phone.signIn(admin);
  await phone.launch('/admin/pilgrims/import');
  const { promise: heldRoute, resolve: holdRoute } = Promise.withResolvers();
  await phone.page.route(`${admin.baseUrl}/pilgrims/import`, holdRoute);
  await chooseImportFile(phone, 'template-450.csv');
  await captureScreen('import-6-checking', { isLoading: true });
  await (await heldRoute).abort();
  await captureScreen('import-6-offline');
});
