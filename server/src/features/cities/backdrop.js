import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { latitude, longitude, text } from '@doorstep/core/fields';
import { isWithinCity } from '@doorstep/core/geo';
import { MAX_LOCALITIES } from '@doorstep/core/inputs/operations';
import { sum } from '@doorstep/core/money';
import { fileRefusal } from '@doorstep/core/refusal';
import * as z from 'zod';
import { updateRow } from '../../platform/database/rows.js';
import { plainHash } from '../../platform/secrets.js';

const toMetre = (degrees) => Number(degrees.toFixed(5));
const position = z.tuple([longitude, latitude], z.unknown()).transform(([lng, lat]) => [toMetre(lng), toMetre(lat)]);
const several = (part) => z.array(part).min(1);
const line = several(position);

const SHAPES = {
  Point: position,
  LineString: line,
  MultiLineString: several(line),
  Polygon: several(line),
  MultiPolygon: several(several(line)),
};

const collection = z.object({
  features: z.array(
    z.object({
      geometry: z.looseObject({ type: z.string() }).nullish(),
      properties: z.record(z.string(), z.unknown()).nullish(),
    }),
  ),
});

function readCollection(bytes) {
  try {
    return collection.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    throw fileRefusal('backdrop_unreadable');
  }
}

/** `name`, or else the likes of `NAME` and `WARD_NAME`. */
function nameOf(properties) {
  const key = 'name' in properties ? 'name' : Object.keys(properties).find((key) => /name$/i.test(key));
  return text(60).safeParse(properties[key]).data;
}

/** Only what the map draws is kept. Kinds of geometry that it does not draw are left out. */
function cleanFeature({ geometry, properties }, index) {
  if (!Object.hasOwn(SHAPES, geometry?.type)) return [];
  const { data: coordinates } = SHAPES[geometry.type].safeParse(geometry.coordinates);
  if (!coordinates) throw fileRefusal('backdrop_bad_feature', { number: index + 1 });
  return {
    type: 'Feature',
    geometry: { type: geometry.type, coordinates },
    properties: { name: nameOf(properties ?? {}) },
  };
}

function middleOf({ geometry }) {
  const numbers = geometry.coordinates.flat(Infinity);
  const mean = (axis) => toMetre(sum(numbers.filter((_, index) => index % 2 === axis)) / (numbers.length / 2));
  return { lat: mean(1), lng: mean(0) };
}

/** An uploaded GeoJSON file, checked and made small. Its named points, or else its districts, can be localities. */
export async function prepareBackdrop(city, bytes) {
  const features = readCollection(bytes).features.flatMap(cleanFeature);
  const inside = features.filter((feature) => isWithinCity(city, middleOf(feature)));
  if (inside.length === 0) throw fileRefusal('backdrop_elsewhere', { name: city.name });

  const places = (kind) =>
    inside
      .filter(({ geometry, properties }) => properties.name && geometry.type.endsWith(kind))
      .slice(0, MAX_LOCALITIES)
      .map((feature) => ({ name: feature.properties.name, ...middleOf(feature) }));
  const json = JSON.stringify({ type: 'FeatureCollection', features });
  return {
    gzipped: await promisify(gzip)(json),
    version: plainHash(json).slice(0, 12),
    localities: [places('Point'), city.localities, places('Polygon')].find((list) => list.length > 0),
  };
}

export async function saveBackdrop(ctx, cityId, { gzipped, version, localities }) {
  await ctx.db
    .insertInto('cityBackdrops')
    .values({ id: cityId, gzipped })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ gzipped }))
    .execute();
  return updateRow(ctx, 'cities', cityId, { backdropVersion: version, localities });
}

export async function removeBackdrop(ctx, cityId) {
  await ctx.db.deleteFrom('cityBackdrops').where('id', '=', cityId).execute();
  return updateRow(ctx, 'cities', cityId, { backdropVersion: null });
}
