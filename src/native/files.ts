import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { PickedFile, TextFile } from '../services/services';

function createEmptyCacheDirectory(name: string): Directory {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

function wrapTemporaryCopy(name: string, copy: File): PickedFile {
  return {
    name,
    byteCount: copy.size,
    readBytes: () => copy.bytes(),
    release: () => copy.delete(),
  };
}

/** Uses expo-document-picker, because `File.pickFileAsync` reports failures as cancellations. */
export async function pickFile(): Promise<PickedFile | null> {
  // No type filter: Android's providers give CSV and JSON files many MIME types, including
  // application/octet-stream, and the picker disables every file whose type is not listed.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  if (!assets?.[0]) return null;
  const { uri, name, size } = assets[0];
  const file = new File(uri);

  // iOS returns a copy in the app's temporary directory. Android returns the rider's own file.
  if (Platform.OS === 'ios') return wrapTemporaryCopy(name, file);
  if (size) {
    return { name, byteCount: size, readBytes: () => file.bytes(), release: () => undefined };
  }

  // A cloud provider may report no size. A copy gives the size without loading the file.
  const copy = new File(createEmptyCacheDirectory('picked-files'), 'copy');
  await file.copy(copy);
  return wrapTemporaryCopy(name, copy);
}

/** The file remains until the next call: on Android the receiver reads it after this resolves. */
export async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = new File(createEmptyCacheDirectory('shared-files'), name);
  await file.write(new TextEncoder().encode(text));
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
