import assert from 'node:assert/strict';
import { it } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { assertRefused, fileForm } from '../../../test/caller.js';
import { describeOnBoth } from '../../../test/world.js';
import { tellWaitlist } from './waitlist.js';

const MYSURU = { center: { lat: 12.3, lng: 76.65 }, radiusKm: 15, active: false };

const feature = (type, coordinates, properties) => ({ type: 'Feature', geometry: { type, coordinates }, properties });
const geoJson = (...features) => JSON.stringify({ type: 'FeatureCollection', features });
const ward = feature(
  'Polygon',
  [
    [
      [76.64, 12.3],
      [76.66, 12.3],
      [76.66, 12.32],
      [76.64, 12.32],
    ],
  ],
  { WARD_NAME: 'Gokulam', officer: 'private' },
);

describeOnBoth('cities', (world) => {
  const addCity = async (name) => (await world.make.defaultAdmin()).post('/admin/cities', { name, ...MYSURU });
  const upload = async (city, text) =>
    (await world.make.defaultAdmin()).try.post(`/admin/cities/${city.id}/backdrop`, fileForm(text));

  it('gives a new city a week of slots, which open when it does', async () => {
    const admin = await world.make.defaultAdmin();
    const city = await addCity('Hubballi');
    const selectable = async () =>
      (await admin.get(`/slots?cityId=${city.id}`)).items.filter((slot) => slot.selectable).length;
    assert.equal(await selectable(), 0);
    await admin.patch(`/admin/cities/${city.id}`, { active: true });
    assert.equal(await selectable(), 41);
  });

  it('changes only the fields that were sent', async () => {
    const admin = await world.make.defaultAdmin();
    const url = `/admin/cities/${(await addCity('Nashik')).id}`;
    const before = await admin.patch(url, {
      gstin: ' 27aapfu0939f1zv',
      backdropCredit: 'City survey',
      autoDispatch: false,
    });
    assert.equal(before.gstin, '27AAPFU0939F1ZV');
    assert.deepEqual(await admin.patch(url, { radiusKm: 20 }), { ...before, radiusKm: 20 });
    assert.equal((await admin.patch(url, { gstin: '' })).gstin, null);
    await assertRefused(admin.try.patch(url, { gstin: '27AAPFU0939F1ZX' }), 422, 'gstin_invalid', 'gstin');
  });

  it('refuses a second city of the same name, old or new', async () => {
    const admin = await world.make.defaultAdmin();
    await assertRefused(
      admin.try.post('/admin/cities', { ...MYSURU, name: ' BANGALORE ' }),
      422,
      'city_exists',
      'name',
    );
  });

  it('tells everyone who waited, once, when their city opens', async () => {
    const [admin, first, second, elsewhere] = [
      await world.make.defaultAdmin(),
      await world.make.user(),
      await world.make.user(),
      await world.make.user(),
    ];
    await first.post('/waitlist', { cityName: 'mysore' });
    await first.post('/waitlist', { cityName: 'Mysuru' });
    await second.post('/waitlist', { cityName: 'MYSURU' });
    await elsewhere.post('/waitlist', { cityName: 'Agra' });
    const city = await addCity('Mysuru');
    await tellWaitlist(world.ctx());
    assert.deepEqual((await admin.get('/admin/waitlist')).items, [
      { name: 'Mysuru', waiting: 2, cityId: city.id },
      { name: 'Agra', waiting: 1 },
    ]);

    for (const active of [true, false, true]) {
      await admin.patch(`/admin/cities/${city.id}`, { active });
      assert.deepEqual((await admin.get('/admin/waitlist')).items, [{ name: 'Agra', waiting: 1 }]);
      await Promise.all([tellWaitlist(world.ctx()), tellWaitlist(world.ctx())]);
    }
    const kindsFor = async (user) => (await user.get('/notices')).items.map(({ kind }) => kind);
    assert.deepEqual(await Promise.all([first, second, elsewhere].map(kindsFor)), [['city_open'], ['city_open'], []]);
  });

  it('serves a backdrop with nothing but shapes and names, and takes localities from it', async () => {
    const city = await addCity('Backdrop');
    const road = feature(
      'LineString',
      [
        [76.6412345678, 12.3, 770],
        [76.65, 12.31, 771],
      ],
      null,
    );
    const { body: saved } = await upload(city, `\uFEFF${geoJson(ward, road, { type: 'Feature', geometry: null })}`);
    assert.deepEqual(saved.localities, [{ name: 'Gokulam', lat: 12.31, lng: 76.65 }]);

    const url = `/cities/${city.id}/backdrop`;
    const served = await world.stranger.get(url);
    assert.deepEqual(
      served.features.map(({ properties }) => properties),
      [{ name: 'Gokulam' }, {}],
    );
    assert.deepEqual(served.features[1].geometry.coordinates[0], [76.64123, 12.3]);
    const packed = await world.app.inject({ url, headers: { 'accept-encoding': 'gzip' } });
    assert.deepEqual(JSON.parse(gunzipSync(packed.rawPayload)), served);

    const removed = await (await world.make.defaultAdmin()).delete(`/admin/cities/${city.id}/backdrop`);
    assert.equal(removed.backdropVersion, null);
    await assertRefused(world.stranger.try.get(url), 404, 'not_found');
  });

  it('names what is wrong with a backdrop', async () => {
    const city = await addCity('Refusals');
    const files = {
      backdrop_unreadable: ['<kml/>', '', 'null', '{"features":[1]}'],
      backdrop_bad_feature: [geoJson(ward, feature('Point', [8532000, 1380000])), geoJson(feature('Polygon', [[]]))],
      backdrop_elsewhere: [geoJson(feature('Point', [12.3, 76.65])), geoJson(), geoJson(feature('constructor', []))],
    };
    for (const [code, texts] of Object.entries(files)) {
      for (const text of texts) await assertRefused(upload(city, text), 422, code, 'file');
    }
  });
});
