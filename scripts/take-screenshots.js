// Retakes the README's pictures, in docs/images, from the demo's sample data.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR, MINUTE, startOfCityDay } from '@doorstep/core/city-time';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { storedSession } from '../e2e/support/index.js';
import { buildDemo } from '../server/src/demo/index.js';
import { ADMIN, CUSTOMER, MECHANICS } from '../server/src/demo/sample-people.js';
import { createUser, findUserByPhone } from '../server/src/features/accounts/users.js';
import { openSession } from '../server/src/platform/sessions.js';
import { callerFor } from '../server/test/caller.js';
import { openWorld, testClock } from '../server/test/world.js';
import { findChromium } from './lib/programs.js';
import { main, ROOT } from './lib/run.js';
import { buildWebApp } from './lib/web-build.js';

const FOLDER = join(ROOT, 'docs/images');
const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1000, height: 844 };
const SCALE = 1.5;
const GAP = 36;
const CORNER = 30;
const SETTLE_MS = 1500;

async function framed(picture) {
  const { width, height } = await sharp(picture).metadata();
  const shape = (paint) =>
    Buffer.from(`<svg width="${width}" height="${height}">
      <rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="${CORNER}" ${paint}/></svg>`);
  const layers = [
    { input: shape(''), blend: 'dest-in' },
    { input: shape('fill="none" stroke="#8795AB" stroke-width="2"') },
  ];
  return { input: await sharp(picture).composite(layers).toBuffer(), width, height };
}

async function saveStrip(name, pictures) {
  const frames = await Promise.all(pictures.map(framed));
  const leftOf = (index) => frames.slice(0, index).reduce((sum, { width }) => sum + width + GAP, 0);
  const size = { width: leftOf(frames.length) - GAP, height: frames[0].height };
  await sharp({ create: { ...size, channels: 4, background: '#0000' } })
    .composite(frames.map(({ input }, index) => ({ input, left: leftOf(index), top: 0 })))
    .png({ palette: true })
    .toFile(join(FOLDER, `${name}.png`));
}

/** The sample people of the first city, with its mechanics on duty. */
async function castOf(world) {
  async function play(person) {
    const user = await findUserByPhone(world.ctx(), person.phone);
    return { ...person, ...user, ...callerFor(world.app, await openSession(world.ctx(), user.id)) };
  }
  const crew = await Promise.all(MECHANICS.filter(({ cityName }) => cityName === MECHANICS[0].cityName).map(play));
  for (const { put, base } of crew) await put('/mechanic/duty', { onDuty: true, lat: base.lat, lng: base.lng });

  const owner = await play(CUSTOMER);
  [owner.car] = (await owner.get('/cars')).items;
  [owner.address] = (await owner.get('/addresses')).items;
  const { items: services } = await owner.get(`/services?carId=${owner.car.id}`);
  const serviceId = (name) => services.find((service) => service.name === name).id;
  return { owner, admin: await play(ADMIN), crew, serviceId, play };
}

async function takePricing({ look }, { owner, serviceId }) {
  const order = { serviceId: serviceId('Periodic service'), carId: owner.car.id };
  const checkout = new URLSearchParams({ ...order, mode: 'doorstep', addressId: owner.address.id, timing: 'instant' });
  await saveStrip('pricing', [
    await look(owner, '', 'Oil change'),
    await look(owner, `services/${order.serviceId}`, 'Labour for your'),
    await look(owner, `checkout?${checkout}`, 'BIG300 applied', { tap: 'Use BIG300' }),
  ]);
}

/** Gives the owner's booking, with its mechanic on the way. */
async function takeDispatch({ world, look }, { owner, admin, crew, serviceId, play }) {
  const [mechanic] = crew;
  const booking = await world.make.booking(owner, { serviceId: serviceId('Oil change'), timing: 'instant' });
  await admin.post(`/admin/bookings/${booking.id}/offer`, { mechanicId: mechanic.id, overrule: true });
  await mechanic.post(`/jobs/${booking.id}/accept`);
  await mechanic.patch(`/bookings/${booking.id}/status`, { status: 'en_route' });

  const { items: slots } = await owner.get(`/slots?cityId=${owner.cityId}`);
  const open = slots.filter(({ selectable }) => selectable);
  for (const [index, name] of ['Jump start', 'Periodic service', 'Puncture repair'].entries()) {
    const { lat, lng } = crew[index + 1].base;
    const person = { name: 'Sample Owner', phone: `+91900000090${index}`, cityId: owner.cityId };
    const neighbour = await play(await createUser(world.ctx(), person));
    neighbour.car = await world.make.car(neighbour);
    const place = { label: 'home', text: `${index + 2}, Sample Street`, lat: lat + 0.015, lng: lng - 0.015 };
    neighbour.address = await neighbour.post('/addresses', place);
    const when = index === 0 ? { timing: 'instant' } : { slotId: open[index].id };
    await world.make.booking(neighbour, { serviceId: serviceId(name), ...when });
  }

  const board = await look(admin, 'admin/dispatch', 'Puncture repair', { viewport: TABLET });
  const position = { lat: owner.address.lat - 0.012, lng: owner.address.lng - 0.022 };
  await mechanic.post(`/jobs/${booking.id}/location`, { ...position, at: new Date(world.clock.now()).toISOString() });
  await saveStrip('dispatch', [board, await look(owner, `bookings/${booking.id}`, 'Arriving in')]);
  return booking;
}

async function takeApproval({ world, look }, { owner, crew: [mechanic] }, { id, handoverCode, items }) {
  const url = `/bookings/${id}`;
  world.clock.advance(12 * MINUTE);
  for (const status of ['arrived', 'in_progress']) await mechanic.patch(`${url}/status`, { status, handoverCode });
  for (const item of items) await owner.patch(`/items/${item.id}`, { approval: 'approved', version: item.version });

  const { items: book } = await mechanic.get(`/parts?bookingId=${id}`);
  const { id: partId, name, unitPrice: price } = book.find((entry) => /brake pads/i.test(entry.name));
  const finding = { reason: 'Worn down to 2 mm, and starting to score the disc.', urgency: 'safety' };
  const part = await mechanic.post(`${url}/items`, { kind: 'part', partId, name, price, ...finding });
  await mechanic.post(`/jobs/${id}/location`, {
    lat: owner.address.lat,
    lng: owner.address.lng,
    at: new Date(world.clock.now()).toISOString(),
  });
  const asking = await look(mechanic, `jobs/${id}`, name);
  const deciding = await look(owner, url.slice(1), 'If you approve');

  await owner.patch(`/items/${part.id}`, { approval: 'approved', version: part.version });
  world.clock.advance(40 * MINUTE);
  await mechanic.patch(`${url}/status`, { status: 'completed' });
  await saveStrip('approval', [asking, deciding, await look(owner, `bookings/${id}/invoice`, 'Amount due')]);
}

await main(async () => {
  await buildWebApp();
  await mkdir(FOLDER, { recursive: true });
  const clock = testClock({ ticking: true });
  clock.set(startOfCityDay(Date.now()) + 9.5 * HOUR);
  const world = await openWorld({ clock, build: buildDemo, simulation: false });
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const origin = await world.app.listen({ host: '127.0.0.1', port: 0 });

    /** A picture of `path` as `user` sees it, once `words` are on it. */
    async function look(user, path, words, { viewport = PHONE, tap } = {}) {
      const storageState = await storedSession(origin, user);
      const page = await browser.newPage({ viewport, storageState, deviceScaleFactor: SCALE, locale: 'en-IN' });
      await page.goto(`${origin}/app/${path}`);
      if (tap) await page.getByRole('button', { name: tap }).click();
      await page.getByText(words).filter({ visible: true }).first().scrollIntoViewIfNeeded();
      await page.waitForTimeout(SETTLE_MS);
      const picture = await page.screenshot();
      await page.close();
      return picture;
    }

    const [stage, cast] = [{ world, look }, await castOf(world)];
    await takePricing(stage, cast);
    await takeApproval(stage, cast, await takeDispatch(stage, cast));
  } finally {
    await browser.close();
    await world.close();
  }
});
