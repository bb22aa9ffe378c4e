import { useCallback, useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { selectIndex } from '../store/catalogue.js';
import { positionWanted, selectPositionStatus } from '../store/position.js';
import { selectFiltered, selectFilters, selectPlaces } from '../store/ranking.js';
import { filterToggled, selectTonight, switchTonight } from '../store/tonight.js';
import { useFocusedSelector } from './useFocusedSelector.js';

/** Tonight and the filters, with only the categories and interests that the open city has. */
export function usePlaceFilters() {
  const dispatch = useDispatch();
  const index = useFocusedSelector(selectIndex);
  const places = useFocusedSelector(selectPlaces);
  const { counts } = useFocusedSelector(selectFiltered);
  const status = useFocusedSelector(selectPositionStatus);

  const offered = useMemo(() => {
    const used = (idsOf) => new Set(places.flatMap(idsOf));
    const [categoryIds, interestIds] = [
      used((place) => place.categoryId),
      used((place) => place.interestIds),
    ];
    return {
      categories: index.categories.filter(({ id }) => categoryIds.has(id)),
      interests: index.interests.filter(({ id }) => interestIds.has(id)),
    };
  }, [index, places]);

  return {
    ...offered,
    allCategories: index.categories,
    tonight: useFocusedSelector(selectTonight),
    filters: useFocusedSelector(selectFilters),
    counts: useMemo(
      () => (status === 'found' ? counts : { ...counts, walkable: undefined }),
      [counts, status],
    ),
    offersWalking: ['undetermined', 'locating', 'found'].includes(status),
    setTonight: useCallback((position) => dispatch(switchTonight(position)), [dispatch]),
    toggle: useCallback(
      (name) => {
        if (name === 'walkable' && status === 'undetermined') dispatch(positionWanted({ ask: true }));
        dispatch(filterToggled({ name }));
      },
      [dispatch, status],
    ),
    toggleCategory: useCallback((id) => dispatch(filterToggled({ name: 'categoryIds', id })), [dispatch]),
    toggleInterest: (id) => dispatch(filterToggled({ name: 'interestIds', id })),
  };
}
