import L from 'leaflet';
import { glide } from '../geometry';
import { GLYPHS, PIN } from '../glyphs';

const DISC = 38;
const SMALL_DISC = 22;
const REACH = 22;

function describe(marker, label) {
  const element = marker.getElement();
  element.setAttribute('role', 'img');
  element.setAttribute('aria-label', label ?? '');
  element.title = label ?? '';
}

const discIcon = (kind, small) =>
  L.divIcon({
    className: `city-map-marker city-map-${small ? 'small' : kind}`,
    iconSize: small ? [SMALL_DISC, SMALL_DISC] : [DISC, DISC],
    html: `<svg viewBox="0 0 24 24"><path fill-rule="evenodd" d="${GLYPHS[kind]}"/></svg>`,
  });

/** Keeps one Leaflet marker per id, so that a new position slides it rather than redrawing it. */
export function createMarkers(map, onPress) {
  const drawn = new Map();
  const link = L.polyline([], { weight: 3, dashArray: '1 8', lineCap: 'round', interactive: false, renderer: L.svg() });
  const relink = () => link.setLatLngs([...drawn.values()].map(({ marker }) => marker.getLatLng()));

  // A small disc is no target for a thumb, and larger boxes would cover each other, so a near miss takes the nearest.
  map.on('click', ({ layerPoint }) => {
    const [nearest] = [...drawn]
      .map(([id, { marker }]) => ({ id, away: layerPoint.distanceTo(map.latLngToLayerPoint(marker.getLatLng())) }))
      .sort((a, b) => a.away - b.away);
    if (nearest?.away <= REACH) onPress(nearest.id);
  });

  function draw({ id, lat, lng, kind, label, color, small }) {
    if (drawn.get(id)?.kind !== kind) {
      erase(id);
      const isLandmark = kind === 'place';
      const options = { icon: discIcon(kind, small), keyboard: false, isLandmark, zIndexOffset: isLandmark ? 0 : 500 };
      drawn.set(id, {
        kind,
        marker: L.marker([lat, lng], options)
          .on('click', () => onPress(id))
          .addTo(map),
      });
      if (isLandmark) map.fire('landmarks');
    }
    const entry = drawn.get(id);
    describe(entry.marker, label);
    entry.marker.getElement().style.setProperty('--marker', color);
    Object.assign(entry.marker.getElement().dataset, { marker: id, lat, lng });
    entry.stop?.();
    if (entry.marker.getLatLng().equals([lat, lng])) return;
    entry.stop = glide(entry.marker.getLatLng(), { lat, lng }, (point) => {
      entry.marker.setLatLng(point);
      relink();
    });
  }

  function erase(id) {
    drawn.get(id)?.stop?.();
    drawn.get(id)?.marker.remove();
    drawn.delete(id);
  }

  return {
    update(markers, linkColor) {
      for (const id of drawn.keys()) if (!markers.some((marker) => marker.id === id)) erase(id);
      markers.forEach(draw);
      if (linkColor) relink().setStyle({ color: linkColor }).addTo(map);
      else link.remove();
    },
  };
}

/** Dragging it fires `pinmoved` on the map. Returns how to remove it. */
export function drawPin(map, { pin, label, movable }) {
  const icon = L.divIcon({
    className: 'city-map-pin',
    iconSize: [PIN.width, PIN.height],
    iconAnchor: [PIN.width / 2, PIN.height - 2],
    html: `<svg viewBox="0 0 ${PIN.width} ${PIN.height}"><path d="${PIN.path}"/><circle cx="18" cy="17.5" r="5.5"/></svg>`,
  });
  const options = { icon, draggable: movable, keyboard: false, autoPan: true, isLandmark: true, zIndexOffset: 1000 };
  const marker = L.marker(pin, options).addTo(map);
  map.fire('landmarks');
  describe(marker, label);
  marker.on('dragend', () => map.fire('pinmoved', { latlng: marker.getLatLng() }));
  return () => marker.remove();
}
