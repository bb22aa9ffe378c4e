import { Directory, Paths } from 'expo-file-system';

export const EXPORTS_FOLDER = 'exports';

/** Removes the copies of a user's photos and exports that picking, resizing and sharing leave behind. */
export async function clearTemporaryFiles() {
  for (const name of [EXPORTS_FOLDER, 'ImagePicker', 'ImageManipulator']) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
