import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { Refusal } from '@/domain/refusal';
import { codeOf } from '@/services/failures';

export type PhotoSource = 'camera' | 'library';

// At full quality the picker hands the file over as it is, so a photo is compressed only when it is resized.
const OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

const urisIn = (result: Awaited<ReturnType<typeof getPendingResultAsync>>) =>
  result && 'assets' in result && result.assets ? result.assets.map(({ uri }) => uri) : [];

async function launch(source: PhotoSource, limit: number) {
  // The system's own library screen shares only what is chosen, so the app does not ask to read the rest.
  if (source === 'library')
    return launchImageLibraryAsync({ ...OPTIONS, allowsMultipleSelection: limit > 1, selectionLimit: limit });
  return (await requestCameraPermissionsAsync()).granted ? launchCameraAsync(OPTIONS) : 'denied';
}

/** Temporary copies of what the user chose. Nothing is saved to the camera roll. */
export async function openPicker(source: PhotoSource, limit: number): Promise<string[] | 'denied'> {
  try {
    const result = await launch(source, limit);
    return result === 'denied' ? result : urisIn(result);
  } catch (cause) {
    if (/PERMISSION/.test(codeOf(cause) ?? '')) return 'denied';
    throw new Refusal('unavailable', `The ${source} could not be opened, or could not hand over the photo.`, { cause });
  }
}

/** What was chosen after Android ended the app to make room for the camera. */
export const pickedWhileAway = async () => urisIn(await getPendingResultAsync());
