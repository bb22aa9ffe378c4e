import { collection, getDocs, query, where } from 'firebase/firestore/lite';
import { CITY_COLLECTIONS, INDEX_COLLECTIONS, usableDocuments } from '../../utils/content.js';
import { inTime } from '../../utils/promises.js';

export function createContent(firebase) {
  async function fetchAll(names, ...constraints) {
    const fetchOne = async (name) => {
      const { docs } = await getDocs(query(collection(firebase().db, name), ...constraints));
      return [
        name,
        usableDocuments(
          name,
          docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id })),
        ),
      ];
    };
    return Object.fromEntries(await inTime(Promise.all(names.map(fetchOne))));
  }

  return {
    fetchIndex: () => fetchAll(INDEX_COLLECTIONS),
    // The rules allow only queries that name one city.
    fetchCity: (cityId) => fetchAll(CITY_COLLECTIONS, where('cityId', '==', cityId)),
  };
}
