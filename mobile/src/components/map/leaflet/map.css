.city-map,
.city-map > .leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
}
.city-map > .leaflet-container {
  background: var(--map-land);
  font:
    11px/1.4 Inter_700Bold,
    system-ui,
    sans-serif;
}
.city-map[data-dark='true'] .leaflet-tile-pane {
  filter: invert(1) hue-rotate(180deg) brightness(0.9) saturate(0.6);
}

.city-map-name span {
  position: absolute;
  transform: translate(-50%, -50%);
  white-space: nowrap;
  color: var(--map-label);
  -webkit-text-stroke: 3px var(--map-area);
  paint-order: stroke;
}
.city-map-minor span {
  font-family: Inter_500Medium, system-ui, sans-serif;
}

.city-map .city-map-marker {
  display: grid;
  place-items: center;
  box-sizing: border-box;
  border: 3px solid var(--map-card);
  border-radius: 50%;
  background: var(--marker);
  box-shadow: 0 2px 8px rgb(0 0 0 / 30%);
}
.city-map .city-map-mechanic {
  outline: 7px solid color-mix(in srgb, var(--marker) 22%, transparent);
}
.city-map-marker svg {
  width: 18px;
  fill: var(--map-card);
}
.city-map .city-map-small {
  border-width: 1.5px;
}
.city-map-small svg {
  width: 12px;
}
.city-map-pin svg {
  fill: var(--map-brand);
  stroke: var(--map-card);
  stroke-width: 2.5;
  filter: drop-shadow(0 3px 3px rgb(0 0 0 / 30%));
}
.city-map-pin circle {
  fill: var(--map-card);
  stroke: none;
}

.city-map .leaflet-container .leaflet-bar {
  margin: 8px;
  overflow: hidden;
  border: 1px solid var(--map-line);
  border-radius: 12px;
  box-shadow: none;
}
.city-map .leaflet-container .leaflet-bar a {
  width: 44px;
  height: 44px;
  border-color: var(--map-line);
  background: var(--map-card);
  color: var(--map-text);
  font:
    22px/42px Inter_500Medium,
    system-ui,
    sans-serif;
}
.city-map .leaflet-control-scale {
  margin: 0 0 10px 12px;
}
.city-map .leaflet-control-scale-line {
  border-color: var(--map-label);
  border-width: 1.5px;
  background: none;
  color: var(--map-label);
  text-shadow: none;
}
.city-map .leaflet-container .leaflet-control-attribution:not(:empty) {
  padding: 0 12px 2px 6px;
  border-top-left-radius: 6px;
  background: var(--map-card);
  color: var(--map-label);
  font-family: Inter_500Medium, system-ui, sans-serif;
}
