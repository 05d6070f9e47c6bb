import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** On Android the share sheet closes before the receiving app has read the file. */
const SHARED_FILE_RETENTION_MS = 5 * 60_000;
const SHARED_DIRECTORY_NAME = 'Shared';
const PRINT_DIRECTORY_NAME = 'Print';
const A4_SIZE_POINTS = { width: 595, height: 842 };
/** Android takes its margins from the document's `@page` rule instead. */
const IOS_MARGINS_POINTS = { top: 40, right: 34, bottom: 40, left: 34 };

/** `fileName` has no extension and no path separator. */
export interface FileSharing {
  shareCsv: (fileName: string, csvText: string) => Promise<void>;
  sharePdf: (fileName: string, html: string) => Promise<void>;
  /** Deletes temporary files that an earlier launch left behind. */
  deleteLeftoverFiles: () => void;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function shareTemporaryFile(
  fileName: string,
  fileType: { mimeType: string; UTI: string },
  writeFile: (file: File) => Promise<void>,
): Promise<void> {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME, String(Date.now()));
  directory.create({ intermediates: true, idempotent: true });
  try {
    const file = new File(directory, fileName);
    await writeFile(file);
    await shareAsync(file.uri, fileType);
  } finally {
    setTimeout(() => deleteIfExists(directory), SHARED_FILE_RETENTION_MS);
  }
}

export const deviceFileSharing: FileSharing = {
  shareCsv: (fileName, csvText) =>
    shareTemporaryFile(
      `${fileName}.csv`,
      { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
      (file) => file.write(csvText),
    ),
  sharePdf: (fileName, html) =>
    shareTemporaryFile(
      `${fileName}.pdf`,
      { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
      async (file) => {
        const { uri } = await printToFileAsync({
          html,
          ...A4_SIZE_POINTS,
          margins: IOS_MARGINS_POINTS,
        });
        await new File(uri).move(file);
      },
    ),
  deleteLeftoverFiles() {
    deleteIfExists(new Directory(Paths.cache, SHARED_DIRECTORY_NAME));
    deleteIfExists(new Directory(Paths.cache, PRINT_DIRECTORY_NAME));
  },
};
