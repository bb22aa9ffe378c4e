import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { EXPORTS_FOLDER } from './temporaryFiles.js';

export const sharing = {
  async shareFile({ name, mimeType, text }) {
    const folder = new Directory(Paths.cache, EXPORTS_FOLDER);
    folder.create({ idempotent: true });
    const file = new File(folder, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
