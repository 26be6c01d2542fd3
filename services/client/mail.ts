import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import type { Download } from './api';
import { saveFile, shareFile } from './files';

export type Mail = { subject: string; body: string; file: Download };

/** Opens the mail composer with the file attached. Gives what is left for the user to do, if anything. */
export async function mailFile({ subject, body, file }: Mail): Promise<string | null> {
  if (!(await isAvailableAsync())) {
    await shareFile(file);
    return 'No mail account is set up on this device, so choose an app from the share sheet.';
  }
  await composeAsync({ subject, body, attachments: [saveFile(file)] });
  return null;
}
