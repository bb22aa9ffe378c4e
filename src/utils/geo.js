export const WALK_RING_M = 1200;
const WALK_M_PER_MIN = WALK_RING_M / 15;
const LONGEST_WALK_MIN = 60;

/** Further than this from its centre, a user or a pin is not in the city. */
export const CITY_RADIUS_M = 50_000;

export const M_PER_DEGREE = 111_195;

/** Metres east and north of `origin`. The earth is flat enough across one city. */
export function offsetFrom(origin, point) {
  const degreesEast = ((point.lon - origin.lon + 540) % 360) - 180;
  return {
    east: degreesEast * M_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180),
    north: (point.lat - origin.lat) * M_PER_DEGREE,
  };
}

export function metresBetween(a, b) {
  const { east, north } = offsetFrom(a, b);
  return Math.hypot(east, north);
}

/** In a straight line, so always shown as an estimate. */
export const walkMinutes = (metres) => Math.max(1, Math.round(metres / WALK_M_PER_MIN));

export const distanceText = (metres) =>
  metres < 1000 ? `${Math.round(metres)} m` : `${Number((metres / 1000).toFixed(1))} km`;

export const describeWalk = (metres) =>
  walkMinutes(metres) > LONGEST_WALK_MIN
    ? `About ${distanceText(metres)} away`
    : `About ${walkMinutes(metres)} min on foot`;
