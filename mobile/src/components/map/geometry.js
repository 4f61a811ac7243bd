export const KM_PER_DEGREE = 111.2;
const GLIDE_MS = 1500;

/** The box that holds every point, at least `spanKm` each way. */
export function boundsAround(points, spanKm) {
  const range = (values, least) => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const slack = Math.max(0, least - (high - low)) / 2;
    return [low - slack, high + slack];
  };
  const [south, north] = range(
    points.map(({ lat }) => lat),
    spanKm / KM_PER_DEGREE,
  );
  const [west, east] = range(
    points.map(({ lng }) => lng),
    spanKm / KM_PER_DEGREE / Math.cos((south * Math.PI) / 180),
  );
  return { south, north, west, east };
}

/** Calls `onFrame` with each point on the way, so that a marker slides between fixes. Returns how to stop. */
export function glide(from, to, onFrame) {
  const start = Date.now();
  let frame = requestAnimationFrame(function step() {
    const share = Math.min(1, (Date.now() - start) / GLIDE_MS);
    onFrame({ lat: from.lat + (to.lat - from.lat) * share, lng: from.lng + (to.lng - from.lng) * share });
    if (share < 1) frame = requestAnimationFrame(step);
  });
  return () => cancelAnimationFrame(frame);
}
