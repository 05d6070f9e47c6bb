import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker } from '../../src/adapters/filePicker';
import type { FileSharing } from '../../src/adapters/fileSharing';

export const browserFilePicker: FilePicker = {
  async pickFile(maxBytes) {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      bytes: file.size > maxBytes ? null : new Uint8Array(await file.arrayBuffer()),
    };
  },
  deleteLeftoverFiles: () => undefined,
};

function downloadText(fileName: string, text: string): Promise<void> {
  const link = Object.assign(document.createElement('a'), {
    download: fileName,
    href: URL.createObjectURL(new Blob([text])),
  });
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

/** Downloads instead of sharing. A browser cannot write a PDF, so it gets the PDF's HTML source. */
export const browserFileSharing: FileSharing = {
  shareCsv: (fileName, csvText) => downloadText(`${fileName}.csv`, csvText),
  sharePdf: (fileName, html) => downloadText(`${fileName}.html`, html),
  deleteLeftoverFiles: () => undefined,
};
