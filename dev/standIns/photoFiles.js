// The browser's cache storage plays the phone's documents folder.
const folder = () => caches.open('onefarer-photos');
const pathOf = (id) => `/photos/${id}`;

const read = async (id) => (await (await folder()).match(pathOf(id)))?.text() ?? null;

export const photoFiles = {
  read,
  write: async (id, data) => (await folder()).put(pathOf(id), new Response(data)),
  uri: (id) => read(id).then((data) => data && `data:image/jpeg;base64,${data}`),
  ids: async () => (await (await folder()).keys()).map(({ url }) => url.split('/').at(-1)),
  remove: async (id) => (await folder()).delete(pathOf(id)),
};
