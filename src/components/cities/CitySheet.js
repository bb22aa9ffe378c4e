import { byName, dotted } from '../../utils/text.js';
import { PickSheet } from '../overlays/PickSheet.js';

/** Picks among cities, with `firstIds` at the top. */
export function CitySheet({ cities, firstIds, isLocked, ...props }) {
  const options = Object.values(cities)
    .sort((a, b) => firstIds.includes(b.id) - firstIds.includes(a.id) || byName(a, b))
    .map((city) => ({
      key: city.id,
      title: city.name,
      detail: dotted(city.countryName, isLocked?.(city) && 'Locked, so it won’t download'),
    }));
  return <PickSheet options={options} {...props} />;
}
