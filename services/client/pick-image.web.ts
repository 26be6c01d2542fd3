import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PickedImage } from './pick-image';

export async function pickImage(): Promise<PickedImage | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', base64: true });
  const [image] = assets ?? [];
  return image ? { size: image.fileSize ?? 0, base64: async () => image.base64 ?? '' } : null;
}
