import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { deviceFileSharing } from '../../src/adapters/fileSharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall[0]);

test('a shared file is deleted after the retention period', async () => {
  await deviceFileSharing.shareCsv('list', 'Name');
  expect(getSharedFile().exists).toBe(true);
  jest.runAllTimers();
  expect(getSharedFile().exists).toBe(false);
});

test('a file is also deleted when sharing fails', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Sharing failed'));
  await expect(deviceFileSharing.shareCsv('list', 'Name')).rejects.toThrow('Sharing failed');
  jest.runAllTimers();
  expect(getSharedFile().exists).toBe(false);
});

test("a PDF leaves no copy at the printer's output path", async () => {
  const { uri } = new File(Paths.cache, 'printed.pdf');
  await new File(uri).write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });
  await deviceFileSharing.sharePdf('list', '<p></p>');
  expect(new File(uri).exists).toBe(false);
});

test('deleteLeftoverFiles deletes a file whose timer never ran', async () => {
  await deviceFileSharing.shareCsv('list', 'Name');
  deviceFileSharing.deleteLeftoverFiles();
  expect(getSharedFile().exists).toBe(false);
});
