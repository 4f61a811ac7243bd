import { KM_PER_DEGREE } from '../geometry';

const REACH_KM = 3.2;
const CORNERS = 9;

/** Cuts off the part of a shape, centred on the origin, that is nearer to `other`. */
function keepNearSide(shape, other) {
  const beyond = ([x, y]) => x * other[0] + y * other[1] - (other[0] ** 2 + other[1] ** 2) / 2;
  return shape.flatMap((corner, index) => {
    const next = shape[(index + 1) % shape.length];
    const [here, there] = [beyond(corner), beyond(next)];
    const crossing = corner.map((value, axis) => value + ((next[axis] - value) * here) / (here - there));
    return [...(here <= 0 ? [corner] : []), ...(here * there < 0 ? [crossing] : [])];
  });
}

/** For each locality, the outline of the ground that is nearer to it than to any other. Not a real boundary. */
export function neighbourhoods(localities) {
  return localities.map(({ lat, lng }) => {
    const kmPerLng = KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
    const whole = Array.from({ length: CORNERS }, (_, corner) => {
      const angle = (2 * Math.PI * corner) / CORNERS;
      return [REACH_KM * Math.cos(angle), REACH_KM * Math.sin(angle)];
    });
    return localities
      .map((other) => [(other.lng - lng) * kmPerLng, (other.lat - lat) * KM_PER_DEGREE])
      .reduce(keepNearSide, whole)
      .map(([x, y]) => ({ lat: lat + y / KM_PER_DEGREE, lng: lng + x / kmPerLng }));
  });
}
