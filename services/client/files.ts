import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Download } from './api';

const folder = (): Directory => new Directory(Paths.cache, 'exports');

/** Writes the file where the share sheet and the mail composer can read it, and gives its URI. */
export function saveFile({ name, bytes }: Download): string {
  folder().create({ idempotent: true });
  const file = new File(folder(), name);
  file.create({ overwrite: true });
  file.write(bytes);
  return file.uri;
}

/** Opens the share sheet; on the web, downloads the file. */
export async function shareFile(file: Download): Promise<void> {
  await shareAsync(saveFile(file), { mimeType: file.mediaType, dialogTitle: file.name });
}

export function removeSavedFiles(): void {
  if (folder().exists) folder().delete();
}
