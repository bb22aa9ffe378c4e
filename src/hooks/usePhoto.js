import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { findPhoto } from '../store/journal.js';
import { selectSync } from '../store/sync.js';

/** A photo's address: undefined while it is looked for, and null if out of reach. Each sync tries again. */
export function usePhoto(id) {
  const dispatch = useDispatch();
  const [found, setFound] = useState({});
  const uri = found.id === id ? found.uri : undefined;
  const attempt = useSelector((state) => (uri ? null : selectSync(state).passes));

  useEffect(() => {
    if (attempt === null) return undefined;
    let wanted = true;
    dispatch(findPhoto(id))
      .catch(() => null)
      .then((address) => wanted && setFound({ id, uri: address }));
    return () => {
      wanted = false;
    };
  }, [attempt, dispatch, id]);

  return uri;
}
