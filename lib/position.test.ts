import { calculateBearing, calculateDistance } from './position';

test('one degree of latitude is 111 km', () => {
  expect(calculateDistance({ lat: 10, lon: 20 }, { lat: 11, lon: 20 })).toBeCloseTo(111_195, -1);
});

test('a route across the date line goes the short way', () => {
  expect(calculateBearing({ lat: 0, lon: 179.9 }, { lat: 0, lon: -179.9 })).toBeCloseTo(90);
});
