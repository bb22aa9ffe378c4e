import { Directory, File, Paths } from 'expo-file-system';

// Found by id each time, because iOS moves the app's folder with every update.
const folder = () => new Directory(Paths.document, 'photos');
const fileFor = (id) => new File(folder(), `${id}.jpg`);

/** Journal photos by id. Data is base64 JPEG; a missing photo gives null. */
export const photoFiles = {
  async write(id, data) {
    folder().create({ idempotent: true });
    fileFor(id).write(data, { encoding: 'base64' });
  },
  read: async (id) => (fileFor(id).exists ? fileFor(id).base64() : null),
  uri: async (id) => (fileFor(id).exists ? fileFor(id).uri : null),
  ids: async () =>
    folder().exists
      ? folder()
          .list()
          .map((file) => file.name.replace(/\.jpg$/, ''))
      : [],
  remove: async (id) => fileFor(id).delete(),
};
