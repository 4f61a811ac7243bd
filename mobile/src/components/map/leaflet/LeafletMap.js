'use dom';

import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { drawGround } from './ground';
import './map.css';
import { createMarkers, drawPin } from './markers';

// Leaflet 1.9 loses track of a redraw that is queued when the view moves, and would run it after the map is removed.
const redraw = L.Canvas.prototype._redraw;
L.Canvas.include({
  _redraw() {
    if (this._ctx) redraw.call(this);
  },
});

// Wide enough at the sides to clear the buttons.
const PADDING = [88, 32];

/** Runs `draw(map, value)` when the value's content changes. Across Android's bridge every object arrives anew. */
function useDrawing(map, value, draw) {
  const content = JSON.stringify(value ?? null);
  const redraw = useEffectEvent(() => draw(map, value));
  useEffect(() => (map ? redraw() : undefined), [map, content]);
}

function showBounds(map, { south, north, west, east }, animate) {
  map.fitBounds(L.latLngBounds([south, west], [north, east]), { padding: PADDING, animate });
}

export default function LeafletMap({
  view,
  area,
  localities,
  backdropUrl,
  tileUrl,
  credit,
  markers,
  line,
  pin,
  look,
  words,
  onPlacePin,
  onMarkerPress,
  onUserMove,
}) {
  const container = useRef(null);
  const markerLayer = useRef(null);
  const [map, setMap] = useState(null);
  const placePin = useEffectEvent((point) => onPlacePin?.({ ...point.wrap() }));
  const pressMarker = useEffectEvent((id) => onMarkerPress?.(id));
  const reportMove = useEffectEvent(() => view && onUserMove());
  const refit = useEffectEvent((target) => view && showBounds(target, view, false));

  useEffect(() => {
    const element = container.current;
    const created = L.map(element, {
      center: [0, 0],
      zoom: 3,
      minZoom: 3,
      maxZoom: 18,
      zoomSnap: 0.25,
      zoomControl: false,
      scrollWheelZoom: false,
      preferCanvas: true,
      trackResize: false,
    });
    created.attributionControl.setPrefix(false);
    L.control.scale({ imperial: false }).addTo(created);
    created.on('click pinmoved', ({ latlng }) => placePin(latlng));
    created.on('dragstart dblclick', () => reportMove());
    // Without a pointer, the arrow keys move the map and Enter drops the pin at its centre.
    created.on('keydown', ({ originalEvent: { key, target } }) => {
      if (key === 'Enter' && target === element) placePin(created.getCenter());
      else if (key.startsWith('Arrow')) reportMove();
    });
    element.addEventListener('touchmove', () => reportMove(), { passive: true });
    element.addEventListener('click', ({ target }) => target.closest('.leaflet-control-zoom') && reportMove(), true);

    // A covered screen measures nothing, and is fitted again when it comes back.
    const resizes = new ResizeObserver(() => {
      if (!element.clientWidth) return;
      created.invalidateSize();
      refit(created);
    });
    resizes.observe(element);
    markerLayer.current = createMarkers(created, (id) => pressMarker(id));
    refit(created);
    setMap(created);
    return () => {
      resizes.disconnect();
      markerLayer.current.update([]);
      created.stop().remove();
    };
  }, []);

  useDrawing(map, view, () => {
    if (view && container.current.clientWidth) showBounds(map, view, true);
  });
  useDrawing(map, { area, localities, backdropUrl, tileUrl, credit, look }, drawGround);
  useDrawing(map, { markers, line, look }, () => markerLayer.current.update(markers, line && look.brand));
  useDrawing(map, { pin, words, movable: Boolean(onPlacePin) }, () =>
    pin ? drawPin(map, { pin, label: words.pin, movable: Boolean(onPlacePin) }) : undefined,
  );
  useDrawing(map, words, () => {
    const zoom = L.control
      .zoom({ position: 'topright', zoomInTitle: words.zoomIn, zoomOutTitle: words.zoomOut })
      .addTo(map);
    return () => zoom.remove();
  });

  const palette = Object.fromEntries(
    ['land', 'area', 'label', 'line', 'brand', 'card', 'text'].map((name) => [`--map-${name}`, look[name]]),
  );
  return (
    <div className="city-map" data-dark={look.dark} style={palette}>
      <div ref={container} role="application" aria-label={onPlacePin ? words.placeHint : words.label} />
    </div>
  );
}
