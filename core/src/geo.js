import { HOUR } from './city-time.js';

const EARTH_RADIUS_KM = 6371;
// There is no routing service, so a trip is the straight line stretched to roads, at city traffic's pace.
const ROAD_FACTOR = 1.35;
const CITY_SPEED_KMH = 22;

const radians = (degrees) => (degrees * Math.PI) / 180;

export function distanceKm(from, to) {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export const roadKm = (from, to) => distanceKm(from, to) * ROAD_FACTOR;
export const travelMillis = (from, to) => Math.round((roadKm(from, to) / CITY_SPEED_KMH) * HOUR);

export const isWithinCity = (city, point) => distanceKm(city.center, point) <= city.radiusKm;

/** The active city that serves a point: the nearest, where circles overlap. */
export function cityServing(cities, point) {
  return cities
    .filter((city) => city.active && isWithinCity(city, point))
    .sort((a, b) => distanceKm(a.center, point) - distanceKm(b.center, point))[0];
}
