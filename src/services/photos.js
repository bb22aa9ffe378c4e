import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { LIMITS } from '../constants/records.js';
import { failure } from '../utils/failures.js';

// Tried in turn until the photo fits in one Firestore document.
const LONGEST_SIDES = [1600, 1200, 800, 500];
const PICKER = { mediaTypes: ['images'] };

async function shrink({ uri, width, height }) {
  for (const side of LONGEST_SIDES) {
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > side) context.resize(width >= height ? { width: side } : { height: side });
    const image = await context.renderAsync();
    const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7, base64: true });
    // The picker reports a size of 0 when the system gave it none.
    ({ width, height } = image);
    context.release();
    image.release();
    if (base64.length <= LIMITS.photoData) return base64;
  }
  throw failure('photo/unreadable');
}

async function openCamera() {
  if (!(await requestCameraPermissionsAsync()).granted) throw failure('photo/denied');
  return launchCameraAsync(PICKER);
}

/** Each function gives the id of a copy in `photoFiles`, since the picker's own file is temporary, or null. */
export function createPhotoPicker(photoFiles) {
  async function keep(picking) {
    const data = await picking
      .then((result) => result?.assets?.[0] && shrink(result.assets[0]))
      .catch((cause) =>
        Promise.reject(cause?.code === 'photo/denied' ? cause : failure('photo/unreadable', cause)),
      );
    if (!data) return null;
    const id = randomUUID();
    await photoFiles.write(id, data).catch((cause) => Promise.reject(failure('storage/write', cause)));
    return id;
  }

  return {
    camera: () => keep(openCamera()),
    library: () => keep(launchImageLibraryAsync(PICKER)),
    /** Android may end the app while its picker is open. */
    interrupted: () => keep(getPendingResultAsync()),
  };
}
