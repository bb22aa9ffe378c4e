import { useMemo } from 'react';
import { byName } from '../../utils/text.js';
import { PickSheet } from '../overlays/PickSheet.js';

/** Picks among cities, with `firstIds` at the top. */
export function CitySheet({ cities, firstIds, ...props }) {
  const options = useMemo(
    () =>
      Object.values(cities)
        .sort((a, b) => firstIds.includes(b.id) - firstIds.includes(a.id) || byName(a, b))
        .map(({ id, name, countryName }) => ({ key: id, title: name, detail: countryName })),
    [cities, firstIds],
  );
  return <PickSheet options={options} {...props} />;
}
