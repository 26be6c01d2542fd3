import { MINUTE } from '@/lib/domain/time';
import type { Download } from './api';

export function saveFile({ bytes, mediaType }: Download): string {
  const url = URL.createObjectURL(new Blob([bytes], { type: mediaType }));
  setTimeout(() => URL.revokeObjectURL(url), MINUTE);
  return url;
}

export async function shareFile(file: Download): Promise<void> {
  const link = document.createElement('a');
  link.href = saveFile(file);
  link.download = file.name;
  link.click();
}

/** What a browser has downloaded is out of the app's reach. */
export function removeSavedFiles(): void {}
