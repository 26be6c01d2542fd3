import { shareFile } from './files';
import type { Mail } from './mail';

/** A mailto link cannot carry a file. */
export async function mailFile({ subject, body, file }: Mail): Promise<string | null> {
  await shareFile(file);
  const link = document.createElement('a');
  link.href = `mailto:?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
  // Following it in this tab could end the download, or replace the app with a web mail page.
  link.target = '_blank';
  link.rel = 'noopener';
  link.click();
  return `${file.name} was downloaded. Attach it to your e-mail.`;
}
