import { adminDb } from '../../../dev/seed/backend.js';

/** Swaps some of a city's collections for invented ones. Tests run side by side, so each takes a city of its own. */
export async function replaceContent(cityId, collections) {
  const writer = adminDb().bulkWriter();
  for (const [name, documents] of Object.entries(collections)) {
    const collection = adminDb().collection(name);
    for (const { ref } of (await collection.where('cityId', '==', cityId).get()).docs) writer.delete(ref);
    await writer.flush();
    for (const { id, ...fields } of documents)
      writer.set(collection.doc(`${cityId}-${id}`), { ...fields, cityId });
  }
  await writer.close();
}
