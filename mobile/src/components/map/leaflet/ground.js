import L from 'leaflet';
import { neighbourhoods } from './neighbourhoods';
import { drawPlaceNames } from './place-names';

/** Leaflet takes a credit as HTML, and this one is an admin's text. */
const asHtml = (text) => Object.assign(document.createElement('span'), { textContent: text }).innerHTML;

/** What lies under the markers: the operator's tiles, else the city's backdrop, else its localities. */
export function drawGround(map, { area, localities, backdropUrl, tileUrl, credit, look }) {
  const ground = L.layerGroup([], { attribution: credit ? asHtml(credit) : undefined }).addTo(map);
  const names = drawPlaceNames(map, tileUrl ? [] : localities);
  const download = new AbortController();

  if (area) {
    const fill = { fill: !tileUrl, fillColor: look.area, fillOpacity: 1 };
    const circle = L.circle(area.center, { radius: area.radiusKm * 1000, interactive: false, stroke: false, ...fill });
    circle.addTo(ground).bringToBack();
  }
  const edge =
    area &&
    L.circle(area.center, {
      radius: area.radiusKm * 1000,
      interactive: false,
      fill: false,
      color: look.brand,
      weight: 1.5,
      dashArray: '6 6',
    }).addTo(ground);

  const drawLocalities = () => {
    neighbourhoods(localities).forEach((outline, index) => {
      const fillColor = look.districts[index % look.districts.length];
      L.polygon(outline, { interactive: false, color: look.area, weight: 3, fillColor, fillOpacity: 1 }).addTo(ground);
    });
    edge?.bringToFront();
    createGrid(look).addTo(ground);
  };

  if (tileUrl) L.tileLayer(tileUrl).addTo(ground);
  else if (!backdropUrl) drawLocalities();
  else {
    fetch(backdropUrl, { signal: download.signal })
      .then((response) => response.json())
      .then((backdrop) => {
        names.add(drawBackdrop(backdrop, ground, look));
        edge?.bringToFront();
      })
      .catch(() => download.signal.aborted || drawLocalities());
  }

  return () => {
    download.abort();
    names.remove();
    ground.remove();
  };
}

/** Lines are drawn as roads and polygons as districts. Returns the named places among them. */
function drawBackdrop(backdrop, ground, look) {
  const places = [];
  let drawn = 0;
  const nextTint = () => look.districts[drawn++ % look.districts.length];
  const isRoad = ({ geometry }) => geometry.type.endsWith('LineString');
  L.geoJSON(backdrop, {
    interactive: false,
    pointToLayer: () => null,
    style: (feature) =>
      isRoad(feature)
        ? { color: look.road, weight: 1.75 }
        : { color: look.line, weight: 1, fillColor: nextTint(), fillOpacity: 0.7 },
  }).addTo(ground);
  for (const feature of backdrop.features) {
    if (!feature.properties?.name || isRoad(feature)) continue;
    places.push({ name: feature.properties.name, ...L.geoJSON(feature).getBounds().getCenter(), minor: true });
  }
  return places;
}

/** A faint grid that moves with the map, so that a drag shows even where there is no name. */
function createGrid(look) {
  const grid = L.gridLayer({ tileSize: 64, pane: 'overlayPane', zIndex: 200, opacity: 0.25 });
  grid.createTile = () => {
    const cell = document.createElement('div');
    cell.style.boxShadow = `inset 1px 1px 0 ${look.line}`;
    return cell;
  };
  return grid;
}
