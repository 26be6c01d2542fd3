import { Share } from 'react-native';

/** In the message, since Android ignores a separate `url`. */
export async function shareLink(url: string): Promise<void> {
  await Share.share({ message: url });
}
