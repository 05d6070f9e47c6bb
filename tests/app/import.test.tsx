import { screen } from 'expo-router/testing-library';
import { buildStaff } from '../support/builders';
import { buildErrorResponse } from '../support/mockHttpTransport';
import { pressButton, pressText, renderScreen } from '../support/renderScreen';

const RESULT = {
  createdCount: 0,
  updatedCount: 1,
  unchangedCount: 0,
  errors: [{ rowNumber: 17, field: 'passportNo', code: 'INVALID_PASSPORT' }],
  warnings: [],
  preview: {
    rowCount: 2,
    headerRowNumber: 1,
    columns: [],
    availableFields: [],
    missingFields: [],
    unknownValues: [],
    possibleMatches: [],
    errorRows: [
      {
        rowNumber: 17,
        label: 'Dewi Lestari',
        issues: [{ rowNumber: 17, field: 'passportNo', code: 'INVALID_PASSPORT', value: 'C12' }],
      },
    ],
    updatedRows: [
      {
        rowNumber: 2,
        label: 'Siti Aminah',
        changes: [{ field: 'gender', oldValue: 'm', newValue: 'f' }],
      },
    ],
    warningRows: [],
    createdRows: [],
    unchangedRows: [],
    absentRows: [],
    absentCount: 0,
  },
};

function renderImport(responses = {}) {
  return renderScreen('/admin/pilgrims/import', {
    staff: buildStaff({ role: 'admin' }),
    responses,
  });
}

/** With `content` null, the picker reports a file over the size limit. */
async function pickFile(
  content: string | null,
  responses: object = { 'POST /pilgrims/import': RESULT },
) {
  const { device, server } = await renderImport(responses);
  const bytes = content === null ? null : Uint8Array.from(Buffer.from(content));
  jest.spyOn(device.filePicker, 'pickFile').mockResolvedValue({ name: 'manifest.csv', bytes });
  await pressButton('Choose a file');
  return server;
}

test.each([
  ['an empty file', '', 'The file has no rows to import.'],
  ['a PDF', '%PDF-1.7', 'This is not a CSV file or an Excel workbook (.xlsx).'],
  ['a file over 10 MB', null, 'This is too large. The limit is 10 MB.'],
  ['an unclosed quote', 'Name,Sex\n"Siti,F', /Row 2 has a quotation mark that is not closed/],
])('refuses %s without uploading it', async (_description, content, expectedMessage) => {
  const server = await pickFile(content);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(server.requests.map(({ route }) => route)).not.toContain('POST /pilgrims/import');
});

test('names the limit of a workbook that inflates too far', async () => {
  await pickFile('PK\x03\x04', {
    'POST /workbooks/read': buildErrorResponse(422, 'IMPORT_WORKBOOK_TOO_LARGE'),
  });
  expect(await screen.findByText(/more than 100 MB/)).toBeOnTheScreen();
});

test('names the limit of a file with too many rows', async () => {
  await pickFile('Name', {
    'POST /pilgrims/import': buildErrorResponse(422, 'IMPORT_LIMIT_EXCEEDED'),
  });
  expect(await screen.findByText(/20,000 rows and 100 columns/)).toBeOnTheScreen();
});

test('an error names its cell and the rule', async () => {
  await pickFile('Name');
  expect(
    await screen.findByText('Passport number “C12” must be 6–12 letters and digits'),
  ).toBeOnTheScreen();
});

test('a change shows its old and new value in words', async () => {
  await pickFile('Name');
  await pressText('Changed 1');
  expect(await screen.findByText('Gender: Male → Female')).toBeOnTheScreen();
});

test('a failed save keeps the preview', async () => {
  const server = await pickFile('Name');
  await screen.findByText('Dewi Lestari');
  server.isOffline = true;
  await pressButton('Save 1 pilgrim');
  expect(await screen.findByText(/Try again when you have a signal/)).toBeOnTheScreen();
  expect(screen.getByText('Dewi Lestari')).toBeOnTheScreen();
});

test('shares the template as CSV', async () => {
  const { device } = await renderImport();
  const shareCsv = jest.spyOn(device.fileSharing, 'shareCsv');
  await pressButton('Share an empty template');
  expect(shareCsv).toHaveBeenCalledWith(
    'pilgrims-template',
    expect.stringContaining('fullName,passportNo'),
  );
});

test.each(['Back', 'Choose another file'])('%s asks before discarding a mapping', async (label) => {
  const columns = [{ columnIndex: 0, header: 'Jemaah' }];
  const preview = { ...RESULT.preview, columns, availableFields: ['fullName'] };
  await pickFile('Jemaah', { 'POST /pilgrims/import': { ...RESULT, preview } });
  await pressButton(/^Columns/);
  await pressButton(/^Jemaah/);
  await pressText('Full name');
  await pressButton('Done');
  await pressButton(label);
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
