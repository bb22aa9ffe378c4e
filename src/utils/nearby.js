// Geometry of the Nearby view. A `camera` is `{ east, north, scale }`: the metres from the map's centre
// to the middle of the view, and metres a point. A `size` is `{ width, height }` in points.
import { metresBetween, offsetFrom, WALK_RING_M } from './geo.js';

export const PIN_RADIUS = 14;
export const NAME_SIZE = 11;

const MOST_PINS = 20;
// The best few keep a pin even in a crowd, moved aside on a line to their true spot.
const MOST_NUDGED = 8;
const NUDGES = [
  [0, 0],
  [0, -32],
  [-32, 0],
  [32, 0],
  [0, 32],
  [-31, -31],
  [31, -31],
  [-31, 31],
  [31, 31],
];
// These get their names before lesser pins take the room.
const NAMED_FIRST = 3;
const LONGEST_NAME = 22;
const SCALE_RANGE = [0.4, 400];
const STEPS_M = [20, 50, 100, 200, 500, 1000, 2000, 5000, 10_000, 20_000];

/** Metres from the centre that a map first shows: the walking ring if a place is in it, or else the nearer half of the places. */
export function firstReach(centre, places, hasPosition) {
  const distances = places.map((place) => metresBetween(centre, place)).sort((a, b) => a - b);
  const showsRing = hasPosition && distances[0] <= WALK_RING_M;
  return 1.15 * (showsRing ? WALK_RING_M : Math.max(500, distances[Math.floor(distances.length / 2)]));
}

const clampScale = (scale) => Math.min(SCALE_RANGE[1], Math.max(SCALE_RANGE[0], scale));

export const cameraFor = (reach, size) => ({
  east: 0,
  north: 0,
  scale: clampScale((2 * reach) / Math.min(size.width, size.height)),
});

export const panned = ({ east, north, scale }, dx, dy) => ({
  east: east - dx * scale,
  north: north + dy * scale,
  scale,
});

export const zoomed = (camera, factor) => ({ ...camera, scale: clampScale(camera.scale / factor) });

export function cameraAround(centre, places, size) {
  const offsets = places.map((place) => offsetFrom(centre, place));
  const [across, up] = ['east', 'north'].map((axis) => {
    const values = [0, ...offsets.map((offset) => offset[axis])];
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return { middle: (least + most) / 2, span: most - least };
  });
  return {
    east: across.middle,
    north: up.middle,
    scale: clampScale(1.5 * Math.max(across.span / size.width, up.span / size.height)),
  };
}

export const project = ({ east, north }, camera, size) => ({
  x: size.width / 2 + (east - camera.east) / camera.scale,
  y: size.height / 2 - (north - camera.north) / camera.scale,
});

/** The round distance that the scale bar and the rings step by. */
export const stepFor = ({ scale }) => STEPS_M.findLast((metres) => metres / scale <= 110) ?? STEPS_M[0];

/** The distances from the centre whose rings cross the view. */
export function ringsInView(camera, size) {
  const step = stepFor(camera);
  const away = Math.hypot(camera.east, camera.north);
  const corner = Math.hypot(size.width, size.height) * 0.7 * camera.scale;
  const first = Math.max(1, Math.ceil((away - corner) / step));
  return Array.from(
    { length: Math.floor((away + corner) / step) - first + 1 },
    (_, at) => (first + at) * step,
  );
}

export const boxAround = ({ x, y }, radius) => ({
  left: x - radius,
  top: y - radius,
  right: x + radius,
  bottom: y + radius,
});
const isClear = (a, boxes) =>
  !boxes.some((b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom);
const isInside = ({ left, top, right, bottom }, size) =>
  left >= 2 && top >= 0 && right <= size.width - 2 && bottom <= size.height;
const pinBox = (pin) => boxAround(pin, PIN_RADIUS + 1);
const dotBox = (dot) => boxAround(dot, 4);
const stemBox = ({ x, y, spot }) => ({
  left: Math.min(x, spot.x) - 4,
  top: Math.min(y, spot.y) - 4,
  right: Math.max(x, spot.x) + 4,
  bottom: Math.max(y, spot.y) + 4,
});

// SVG can't measure text before it draws it, so this errs on the wide side.
const letterWidth = (letter) =>
  /[ ijlftr.,'’I]/.test(letter)
    ? 0.4
    : /[mwMW…&\u2e80-\uffff]/.test(letter)
      ? 1.05
      : /[A-Z]/.test(letter)
        ? 0.76
        : 0.64;
const nameWidth = (text) => [...text].reduce((sum, letter) => sum + letterWidth(letter) * NAME_SIZE, 0);

function placeName({ place, x, y }, taken, size) {
  const text =
    place.name.length > LONGEST_NAME ? `${place.name.slice(0, LONGEST_NAME - 1).trim()}…` : place.name;
  const [width, height, gap] = [nameWidth(text), NAME_SIZE + 5, PIN_RADIUS + 3];
  const spots = [
    { anchor: 'start', x: x + gap, left: x + gap, top: y - height / 2 },
    { anchor: 'end', x: x - gap, left: x - gap - width, top: y - height / 2 },
    { anchor: 'middle', x, left: x - width / 2, top: y + gap - 2 },
    { anchor: 'middle', x, left: x - width / 2, top: y - gap - height + 2 },
  ].map((spot) => ({ ...spot, text, right: spot.left + width, bottom: spot.top + height }));
  return spots.find((spot) => isInside(spot, size) && isClear(spot, taken));
}

/**
 * Lays out the places in view, given best first. The best get `pins`, with a `name` where one fits
 * clear of the others and of the `reserved` boxes. The rest are `dots` until the user zooms in.
 */
export function layOutPlaces(places, { centre, camera, size, reserved }) {
  const spots = places
    .map((place) => ({ place, ...project(offsetFrom(centre, place), camera, size) }))
    .filter(({ x, y }) => x >= 0 && y >= 0 && x <= size.width && y <= size.height);
  const taken = [...reserved];
  const [pins, dots, names] = [[], [], []];

  // A name that touched another pin's stem would read as that pin's.
  function giveName(pin, bestAvoided) {
    const avoided = [...taken, ...names, ...pins.map(stemBox)];
    pin.name = placeName(pin, [...avoided, ...bestAvoided], size) ?? placeName(pin, avoided, size);
    if (pin.name) names.push(pin.name);
  }
  const fits = (pin) =>
    isInside(pinBox(pin), size) && isClear(pinBox(pin), [...taken, ...names]) && isClear(stemBox(pin), names);

  for (const [rank, spot] of spots.entries()) {
    const offsets = pins.length < MOST_NUDGED ? NUDGES : NUDGES.slice(0, Number(pins.length < MOST_PINS));
    const pin = offsets
      .map(([dx, dy]) => ({ place: spot.place, x: spot.x + dx, y: spot.y + dy, spot }))
      .find(fits);
    if (pin) {
      pins.push(pin);
      taken.push(pinBox(pin));
      if (pins.length <= NAMED_FIRST) giveName(pin, spots.slice(rank + 1, MOST_PINS).map(dotBox));
    } else dots.push(spot);
  }
  const dotBoxes = dots.map(dotBox);
  for (const pin of pins.slice(NAMED_FIRST)) giveName(pin, dotBoxes);
  return { pins, dots };
}

/** The place nearest to a tap, if one is within a thumb of it. */
export function placeAt(spots, tap) {
  const away = (spot) => Math.hypot(spot.x - tap.x, spot.y - tap.y);
  return spots.filter((spot) => away(spot) <= 24).sort((a, b) => away(a) - away(b))[0]?.place;
}
