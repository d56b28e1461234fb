import { calculateMapRegion } from './mapRegion';

test('centres the region on the route with padding', () => {
  expect(
    calculateMapRegion([
      { lat: 50, lon: 10 },
      { lat: 51, lon: 12 },
    ]),
  ).toEqual({
    latitude: 50.5,
    longitude: 11,
    latitudeDelta: 1.4,
    longitudeDelta: 2.8,
  });
});

test('keeps the region narrow for a route across longitude 180', () => {
  expect(
    calculateMapRegion([
      { lat: -16, lon: 179.5 },
      { lat: -16, lon: -178.5 },
    ]),
  ).toMatchObject({ longitude: -179.5, longitudeDelta: 2.8 });
});

test('applies a minimum span to a single point', () => {
  expect(calculateMapRegion([{ lat: 50, lon: 10 }]).latitudeDelta).toBe(0.004);
});

test('returns undefined without points', () => {
  expect(calculateMapRegion([])).toBeUndefined();
});
