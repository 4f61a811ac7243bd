import L from 'leaflet';

const LETTER_WIDTH = 6.6;
const GAP = { x: 14, y: 26 };
const MINOR_FROM_ZOOM = 12.5;

function nameIcon({ name, minor }) {
  const html = Object.assign(document.createElement('span'), { textContent: name, ariaHidden: 'true' });
  return L.divIcon({ className: `city-map-name${minor ? ' city-map-minor' : ''}`, iconSize: [0, 0], html });
}

/** Labels as many places as fit without touching, the earlier ones first. */
export function drawPlaceNames(map, firstPlaces) {
  let places = firstPlaces;
  const layer = L.layerGroup().addTo(map);

  function arrange() {
    layer.clearLayers();
    const nearby = map.getBounds().pad(0.5);
    const taken = [];
    for (const place of places) {
      if (!nearby.contains(place) || (place.minor && map.getZoom() < MINOR_FROM_ZOOM)) continue;
      const box = { ...map.project(place), half: (place.name.length * LETTER_WIDTH + GAP.x) / 2 };
      const touches = (other) => Math.abs(other.x - box.x) < other.half + box.half && Math.abs(other.y - box.y) < GAP.y;
      if (taken.some(touches)) continue;
      taken.push(box);
      L.marker(place, { icon: nameIcon(place), interactive: false, keyboard: false, pane: 'shadowPane' }).addTo(layer);
    }
  }

  map.on('moveend', arrange);
  arrange();
  return {
    add(more) {
      const known = new Set(places.map(({ name }) => name.toLowerCase()));
      places = [...places, ...more.filter(({ name }) => !known.has(name.toLowerCase()))];
      arrange();
    },
    remove() {
      map.off('moveend', arrange);
      layer.remove();
    },
  };
}
