import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export interface PickedFile {
  name: string;
  /** Null if the file is larger than `maxBytes`. */
  bytes: Uint8Array | null;
}

export interface FilePicker {
  /** Resolves to null if the user cancels. No copy of the file stays on the phone. */
  pickFile: (maxBytes: number) => Promise<PickedFile | null>;
  /** Deletes copies that a crash left behind. */
  deleteLeftoverFiles: () => void;
}

export const deviceFilePicker: FilePicker = {
  async pickFile(maxBytes) {
    // Android providers disagree on the MIME type of CSV. iOS always hands over a copy, and
    // copyToCacheDirectory would make a second one whose path is never returned.
    const { assets } = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: Platform.OS === 'android',
    });
    const asset = assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    try {
      return { name: asset.name, bytes: copy.size > maxBytes ? null : await copy.bytes() };
    } finally {
      copy.delete();
    }
  },
  deleteLeftoverFiles() {
    const pickerDirectory = new Directory(Paths.cache, 'DocumentPicker');
    if (pickerDirectory.exists) pickerDirectory.delete();
  },
};
