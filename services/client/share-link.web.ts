import { showDone } from './toast';

export async function shareLink(url: string): Promise<void> {
  // A page that is not secure has no clipboard.
  if (!window.isSecureContext) return void window.prompt('Copy this link', url);
  await navigator.clipboard.writeText(url);
  showDone('Link copied');
}
