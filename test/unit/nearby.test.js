import * as fc from 'fast-check';
import { wallClock } from '../../src/utils/clock.js';
import { applyFilters, NO_FILTERS, timedPasses } from '../../src/utils/filters.js';
import { M_PER_DEGREE, metresBetween, offsetFrom } from '../../src/utils/geo.js';
import {
  cameraAround,
  cameraFor,
  layOutPlaces,
  panned,
  placeAt,
  project,
  zoomed,
} from '../../src/utils/nearby.js';
import { aPlace, shift } from '../support/examples.js';

const centre = { lat: 60, lon: 10 };
const size = { width: 400, height: 400 };
const north = (metres, fields) =>
  aPlace({ lat: centre.lat + metres / M_PER_DEGREE, lon: centre.lon, ...fields });

test('distances agree with the great circle across a city', () => {
  // From the Eiffel Tower to Notre-Dame is 4,098 m.
  expect(metresBetween({ lat: 48.8584, lon: 2.2945 }, { lat: 48.853, lon: 2.3499 })).toBeCloseTo(4098, -1);
});

test('the view is to one scale both ways, with north up, and follows a drag and a pinch', () => {
  const camera = cameraFor(1000, size);
  const offset = offsetFrom(centre, {
    lat: centre.lat + 500 / M_PER_DEGREE,
    lon: centre.lon + 1000 / M_PER_DEGREE,
  });
  const near = (x, y) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });
  expect(project(offset, camera, size)).toEqual(near(300, 100));
  expect(project(offset, panned(camera, -30, 20), size)).toEqual(near(270, 120));
  expect(project(offset, zoomed(camera, 2), size)).toEqual(near(400, 0));
});

test('in a crowd the best place keeps its spot, the next are moved aside, and the rest are dots that take a tap', () => {
  const places = [
    ...Array.from({ length: 10 }, (_, at) => north(at, { name: `No. ${at}` })),
    north(9000, { name: 'Far' }),
  ];
  const { pins, dots } = layOutPlaces(places, { centre, size, camera: cameraFor(1000, size), reserved: [] });
  expect(pins.slice(0, 2)).toMatchObject([
    { x: 200, y: 200 },
    { y: expect.closeTo(167.8), spot: { y: expect.closeTo(199.8) } },
  ]);
  expect(pins.length + dots.length).toBe(10);
  expect([190, 50].map((y) => placeAt([...pins, ...dots], { x: 200, y })?.name)).toEqual([
    dots.at(-1).place.name,
    undefined,
  ]);
  const all = layOutPlaces(places, {
    centre,
    size,
    camera: cameraAround(centre, places, size),
    reserved: [],
  });
  expect([...all.pins, ...all.dots]).toHaveLength(11);
});

test('no name covers the spot that another pin points to', () => {
  const degrees = fc.integer({ min: -30, max: 30 }).map((step) => step / 10_000);
  const place = fc
    .tuple(degrees, degrees)
    .map(([up, across]) => aPlace({ lat: centre.lat + up, lon: centre.lon + 2 * across }));
  fc.assert(
    fc.property(fc.array(place, { minLength: 8 }), (places) => {
      const { pins } = layOutPlaces(places, { centre, size, camera: cameraFor(1000, size), reserved: [] });
      const covers = (box, { x, y }) => x > box.left && x < box.right && y > box.top && y < box.bottom;
      expect(pins[0].name).toBeDefined();
      expect(pins.filter(({ spot }) => pins.some(({ name }) => name && covers(name, spot)))).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('Walkable now keeps what is inside the ring and open on arrival', () => {
  const places = [
    north(1190, { name: 'Edge', hours: [shift('10:00', '23:00')] }),
    north(1210, { name: 'Outside', hours: [shift('10:00', '23:00')] }),
    north(800, { name: 'Shuts on the way', hours: [shift('10:00', '21:05')] }),
    north(800, { name: 'Opens on the way', hours: [shift('21:05', '23:00')] }),
    north(100, { name: 'Unknown and near' }),
    north(5000, { name: 'Unknown and far' }),
  ];
  const passes = timedPasses(places, wallClock('UTC', new Date('2027-03-15T21:00Z')), centre);
  const { shown, unknownHours } = applyFilters(places, { ...NO_FILTERS, walkable: true }, passes, centre);
  expect([...shown].map(({ name }) => name)).toEqual(['Edge', 'Opens on the way']);
  expect(unknownHours).toBe(1);
});
