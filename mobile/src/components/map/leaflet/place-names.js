import L from 'leaflet';

const LETTER_WIDTH = 6.6;
const GAP = { x: 14, y: 26 };
const MINOR_FROM_ZOOM = 12.5;
// The room that a door's disc or the pin needs around its point.
const CLEAR = { side: 22, above: 52, below: 30 };

function nameIcon({ name, minor }, drop) {
  const html = Object.assign(document.createElement('span'), { textContent: name, ariaHidden: 'true' });
  return L.divIcon({
    className: `city-map-name${minor ? ' city-map-minor' : ''}`,
    iconSize: [0, 0],
    iconAnchor: [0, -drop],
    html,
  });
}

function landmarksOn(map) {
  const points = [];
  map.eachLayer((layer) => layer.options.isLandmark && points.push(map.project(layer.getLatLng())));
  return points;
}

/** How far down a name must move to clear a landmark that stands on it. */
function dropFor(box, landmarks) {
  const covers = ({ x, y }) =>
    Math.abs(x - box.x) < box.half + CLEAR.side && box.y > y - CLEAR.above && box.y < y + CLEAR.below;
  return Math.max(0, ...landmarks.filter(covers).map(({ y }) => y + CLEAR.below - box.y));
}

/** Labels as many places as fit without touching, the earlier ones first. Firing `landmarks` makes it look again. */
export function drawPlaceNames(map, firstPlaces) {
  let places = firstPlaces;
  const layer = L.layerGroup().addTo(map);

  function arrange() {
    layer.clearLayers();
    const nearby = map.getBounds().pad(0.5);
    const landmarks = landmarksOn(map);
    const taken = [];
    for (const place of places) {
      if (!nearby.contains(place) || (place.minor && map.getZoom() < MINOR_FROM_ZOOM)) continue;
      const box = { ...map.project(place), half: (place.name.length * LETTER_WIDTH + GAP.x) / 2 };
      const drop = dropFor(box, landmarks);
      box.y += drop;
      const touches = (other) => Math.abs(other.x - box.x) < other.half + box.half && Math.abs(other.y - box.y) < GAP.y;
      if (taken.some(touches)) continue;
      taken.push(box);
      L.marker(place, { icon: nameIcon(place, drop), interactive: false, keyboard: false, pane: 'shadowPane' }).addTo(
        layer,
      );
    }
  }

  map.on('moveend landmarks', arrange);
  arrange();
  return {
    add(more) {
      const known = new Set(places.map(({ name }) => name.toLowerCase()));
      places = [...places, ...more.filter(({ name }) => !known.has(name.toLowerCase()))];
      arrange();
    },
    remove() {
      map.off('moveend landmarks', arrange);
      layer.remove();
    },
  };
}
