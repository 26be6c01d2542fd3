import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

export type PickedImage = { size: number; base64(): Promise<string> };

/** Null when the user cancels. The picker's own base64 is always a JPEG, which would lose transparency. */
export async function pickImage(): Promise<PickedImage | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: 1,
    // Has iOS hand over a HEIC photo as a JPEG.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets?.[0] ? new File(assets[0].uri) : null;
}
