// An operator's script. It sends only the fields whose names are fixed, so nothing added since may become required.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY, HOUR } from '@doorstep/core/city-time';
import { assertRefused, callerFor, fileForm } from '../test/caller.js';
import { uploadAs } from '../test/pictures.js';
import { describeOnBoth } from '../test/world.js';
import { buildDemo } from './demo/index.js';
import { audit } from './features/integrity/audit.js';

const ENTITIES = {
  User: 'id phone name role cityId referralCode referredBy rewardBalance createdAt',
  City: 'id name active center radiusKm',
  CarModel: 'make model carClass fuels',
  Car: 'id ownerId make model fuel year regNo carClass deletedAt',
  OdometerReading: 'id carId km source bookingId recordedAt',
  Service: 'id category name durationMin pickupAllowed prices active',
  Slot: 'id cityId start end capacity booked selectable',
  Address: 'id userId label text lat lng',
  Quote: 'labour pickupFee discount rewardUsed total estimatedParts',
  Booking: `id customerId carId serviceId cityId mode timing slotId addressId mechanicId status steps labour pickupFee
    couponCode discount rewardUsed payMethod paymentStatus total rating createdAt items payments due`,
  LineItem: 'id bookingId kind name price approval proposedBy decidedAt version',
  MechanicProfile: 'userId verified docs onDuty lastLoc',
  Coupon: 'code type value maxDiscount minOrder validFrom validTo perUserLimit active',
  RewardEntry: 'id userId amount reason bookingId at',
  Payment: 'id bookingId orderRef amount status method',
};
const ISO_TIME = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const CENTER = { lat: 21.1458, lng: 79.0882 };

function entity(name, answer) {
  const fields = ENTITIES[name].split(/\s+/);
  assert.deepEqual({ [name]: fields.filter((field) => !(field in answer)) }, { [name]: [] });
  for (const field of fields.filter((field) => /^(at|start|end|valid.+|.+At)$/.test(field) && answer[field])) {
    assert.match(answer[field], ISO_TIME);
  }
  return answer;
}

const assertHas = (answer, fields) => assert.deepEqual(answer, { ...answer, ...fields });

async function listed(answer) {
  assert.ok('next' in (await answer));
  return (await answer).items;
}

function script(world) {
  const iso = (offset = 0) => new Date(world.clock.now() + offset).toISOString();
  const setStatus = (user, { id }, status, more) => user.try.patch(`/bookings/${id}/status`, { status, ...more });
  const read = async ({ id }) => entity('Booking', await owner.get(`/bookings/${id}`));
  let admin, friend, owner, mechanic, city, service, car, address, slots;

  async function codeFor(phone) {
    await world.stranger.post('/auth/otp', { phone });
    const [sms] = await listed(world.stranger.get(`/demo/sms?phone=${encodeURIComponent(phone)}`));
    assert.ok(sms.text.includes(sms.code) && ISO_TIME.test(sms.at));
    return sms.code;
  }

  async function signIn(phone, details) {
    const { token, user } = await world.stranger.post('/auth/verify', {
      phone,
      code: await codeFor(phone),
      ...details,
    });
    return { ...entity('User', user), ...callerFor(world.app, token) };
  }

  async function orderOf({ mode = 'doorstep', couponCode, useRewards, ...rest }) {
    const asked = { carId: car.id, serviceId: service.id, mode, couponCode, useRewards };
    const { total } = entity('Quote', await owner.post('/quotes', asked));
    return { ...asked, addressId: address.id, timing: 'slot', payMethod: 'after', expectedTotal: total, ...rest };
  }
  const book = async (details) => entity('Booking', await owner.post('/bookings', await orderOf(details)));
  const offer = ({ id }) => admin.post(`/admin/bookings/${id}/offer`, { mechanicId: mechanic.id });

  async function walk(booking, ...statuses) {
    for (const status of statuses) {
      const { body } = await setStatus(mechanic, booking, status, { handoverCode: booking.handoverCode });
      assert.deepEqual([body.error, body.status, body.handoverCode], [undefined, status, undefined]);
    }
  }

  async function payOnline(booking, outcome) {
    const { id, orderRef } = entity('Payment', await owner.post('/payments', { bookingId: booking.id }));
    await world.stranger.post(`/demo/bank/${orderRef}`, { outcome });
    assert.equal((await owner.get(`/payments/${id}`)).status, outcome);
  }

  it('makes a city, services and a coupon', async () => {
    await world.stranger.get('/health');
    assert.ok((await world.stranger.get('/openapi.json')).paths['/bookings/{id}/status'].patch);
    const accounts = await listed(world.stranger.get('/demo/accounts'));
    admin = await signIn(accounts.find(({ role }) => role === 'admin').phone);

    city = await admin.post('/admin/cities', { name: 'Nagpur', center: CENTER, radiusKm: 20, active: true });
    entity(
      'City',
      (await listed(admin.get('/cities'))).find(({ id }) => id === city.id),
    );
    slots = (await listed(admin.get(`/slots?cityId=${city.id}`))).filter((slot) => entity('Slot', slot).selectable);

    const prices = { hatch: 1000_00, sedan: 1200_00, suv: 1400_00, luxury: 3000_00 };
    const terms = { durationMin: 60, pickupAllowed: true, prices, active: true };
    const add = (category, name) => admin.post('/admin/services', { category, name, ...terms });
    service = entity('Service', await add('Periodic service', 'Script service'));
    await admin.patch(`/admin/services/${service.id}`, { prices: { ...prices, suv: 1500_00 } });
    assert.equal((await add('Car wash', 'Script wash')).category, 'washing');
    assert.equal((await add('Accessories', 'Script seat covers')).category, 'other');

    const coupon = { code: 'SCRIPT10', type: 'percent', value: 10, maxDiscount: 100_00, minOrder: 1500_00 };
    const validity = { validFrom: iso(-DAY), validTo: iso(DAY), perUserLimit: 1, active: true };
    assertHas(entity('Coupon', await admin.post('/admin/coupons', { ...coupon, ...validity })), coupon);
  });

  it('signs up, and adds a listed and an unlisted car', async () => {
    friend = await signIn('+919000011111', { name: 'Nisha' });
    const attempt = { phone: '+919000022222', code: await codeFor('+919000022222') };
    await assertRefused(world.stranger.try.post('/auth/verify', attempt), 422, 'name_required');
    await world.stranger.post('/auth/verify', { ...attempt, name: 'Kabir', referralCode: friend.referralCode });
    owner = await signIn(attempt.phone);

    const { make, model } = entity('CarModel', (await listed(owner.get('/car-models?q=creta')))[0]);
    const details = { make, model, fuel: 'diesel', year: 2021, regNo: 'MH31AB1234', odometerKm: 45_000 };
    car = entity('Car', await owner.post('/cars', { ...details, carClass: 'hatch' }));
    const rare = { ...details, make: 'Sipani', model: 'Dolphin', regNo: 'MH31AB4321', carClass: 'hatch' };
    const unlisted = await owner.post('/cars', rare);
    assert.deepEqual([car.carClass, unlisted.carClass], ['suv', 'hatch']);
    await owner.patch(`/cars/${unlisted.id}`, { year: 1985 });
    assert.equal((await owner.get(`/cars/${unlisted.id}`)).year, 1985);
    const check = { code: 'script10', serviceId: service.id, mode: 'doorstep' };
    assert.equal((await owner.try.post('/coupons/validate', { ...check, carId: unlisted.id })).status, 422);
    assert.deepEqual(await owner.post('/coupons/validate', { ...check, carId: car.id }), { discount: 100_00 });
    await owner.delete(`/cars/${unlisted.id}`);
    assert.equal((await listed(owner.get('/cars'))).length, 1);

    const log = `/cars/${car.id}/odometer`;
    await assertRefused(owner.try.post(log, { km: 44_000 }), 409, 'odometer_lower');
    entity('OdometerReading', await owner.post(log, { km: 44_000, confirmCorrection: true }));
    await owner.patch('/me', { cityId: city.id, defaultCarId: car.id });
    assertHas(await owner.get('/me'), { cityId: city.id, referredBy: friend.id });
    address = entity('Address', await owner.post('/addresses', { label: 'home', text: '4, Civil Lines', ...CENTER }));
    const offered = await listed(owner.get(`/services?carId=${car.id}`));
    assert.equal(
      entity(
        'Service',
        offered.find(({ id }) => id === service.id),
      ).price,
      1500_00,
    );
  });

  it('rejects, then verifies, a mechanic', async () => {
    mechanic = await signIn('+919000033333', { name: 'Imran' });
    const [photoId, idDocumentId, licenceId] = await Promise.all([1, 2, 3].map(() => uploadAs(mechanic)));
    await mechanic.post('/mechanic/application', { cityId: city.id, photoId, idDocumentId, licenceId });
    await admin.get(`/uploads/${licenceId}`);
    await assertRefused(owner.try.get(`/uploads/${licenceId}`), 404, 'not_found');
    for (const verified of ['rejected', 'verified']) {
      const profile = await admin.post(`/admin/mechanics/${mechanic.id}/decision`, { verified });
      assertHas(entity('MechanicProfile', profile), { verified, docs: [idDocumentId, licenceId] });
    }
  });

  it('runs an Instant doorstep job with parts, paid in cash', async () => {
    const order = await orderOf({ timing: 'instant', couponCode: 'SCRIPT10' });
    await assertRefused(owner.try.post('/bookings', order), 409, 'instant_unavailable');
    assertHas((await mechanic.put('/mechanic/duty', { onDuty: true, lat: 21.15, lng: 79.09 })).lastLoc, { at: iso() });
    await assertRefused(owner.try.post('/bookings', { ...order, expectedTotal: 1 }), 409, 'price_changed');
    const confirm = (body) => owner.try.post('/bookings', body, { 'idempotency-key': 'script-1' });
    const { body: booking } = await confirm(order);
    assert.deepEqual((await confirm(order)).body, booking);
    assert.equal((await confirm({ ...order, mode: 'pickup' })).status, 422);
    const { id } = booking;

    assert.equal(entity('Booking', (await listed(admin.get(`/admin/dispatch?cityId=${city.id}`)))[0]).id, id);
    await offer(booking);
    assert.equal((await listed(mechanic.get('/jobs')))[0].id, id);
    await mechanic.post(`/jobs/${id}/accept`);
    assertHas(await owner.get(`/bookings/${id}/track`), { lat: null, lng: null, status: 'assigned' });
    await walk(booking, 'en_route');
    const fix = { lat: 21.1481, lng: 79.0899, at: iso() };
    await mechanic.post(`/jobs/${id}/location`, fix);
    assertHas(await owner.get(`/bookings/${id}/track`), { ...fix, status: 'en_route' });
    await assertRefused(setStatus(owner, booking, 'cancelled', { expectedFee: 0 }), 409, 'fee_changed');
    await walk(booking, 'arrived', 'in_progress');

    const propose = (kind, name, price) => mechanic.post(`/bookings/${id}/items`, { kind, name, price });
    const change = (user, item, body) => user.try.patch(`/items/${item.id}`, { version: item.version, ...body });
    const pads = entity('LineItem', await propose('part', 'Brake pads', 700_00));
    const { body: dearer } = await change(mechanic, pads, { price: 800_00 });
    await assertRefused(change(owner, pads, { approval: 'approved' }), 409, 'item_changed');
    await assertRefused(setStatus(mechanic, booking, 'completed'), 409, 'items_pending');
    await change(owner, dearer, { approval: 'approved' });
    await assertRefused(change(mechanic, dearer, { name: 'Pads' }), 409, 'item_decided');
    await change(owner, await propose('extra', 'Polish', 300_00), { approval: 'declined' });
    await change(mechanic, await propose('extra', 'Wax', 200_00), { approval: 'withdrawn' });
    assertHas((await setStatus(mechanic, booking, 'completed', { odometerKm: 44_100 })).body, { due: 2200_00 });

    const cash = entity('Payment', await mechanic.post('/payments/cash', { bookingId: id, method: 'cash' }));
    await owner.post(`/payments/${cash.id}/confirm`);
    assertHas(await read(booking), { status: 'paid', paymentStatus: 'paid', total: 2200_00, due: 0 });
    assert.equal(String((await owner.get(`/bookings/${id}/invoice.pdf`)).subarray(0, 5)), '%PDF-');
    for (const user of [owner, friend]) {
      const { balance, items } = await user.get('/rewards');
      assert.deepEqual([balance, entity('RewardEntry', items[0]).reason], [100_00, 'referral']);
    }
  });

  it('offers a pickup to a mechanic who is off duty, takes prepayment and refunds part of it', async () => {
    await mechanic.put('/mechanic/duty', { onDuty: false });
    const booking = await book({ mode: 'pickup', useRewards: true, slotId: slots[0].id, payMethod: 'online' });
    assertHas(booking, { labour: 1500_00, pickupFee: 199_00, rewardUsed: 100_00, total: 1599_00 });
    await payOnline(booking, 'failed');
    await payOnline(booking, 'success');

    await offer(booking);
    await mechanic.post(`/jobs/${booking.id}/decline`);
    await assertRefused(mechanic.try.post(`/jobs/${booking.id}/accept`), 409, 'offer_closed');
    await offer(booking);
    await mechanic.post(`/jobs/${booking.id}/accept`);
    await walk(booking, 'en_route', 'arrived', 'picked_up', 'in_progress', 'dropped');
    assert.equal((await setStatus(mechanic, booking, 'completed')).body.status, 'paid');
    await admin.post(`/admin/bookings/${booking.id}/refund`, { amount: 199_00, reason: 'The car came back late' });
    assertHas(await read(booking), { status: 'paid', due: 0 });
  });

  it('fills a slot, and cancels early and late', async () => {
    const { id: slotId, start } = slots[2];
    assertHas(await admin.patch(`/admin/slots/${slotId}`, { capacity: 2 }), { capacity: 2 });
    const [early, late] = [await book({ slotId, payMethod: 'online' }), await book({ slotId })];
    await assertRefused(owner.try.post('/bookings', await orderOf({ slotId })), 409, 'slot_full');
    await payOnline(early, 'success');
    assertHas((await setStatus(owner, early, 'cancelled')).body, { status: 'cancelled', paymentStatus: 'refunded' });

    world.clock.set(Date.parse(start) - 2 * HOUR);
    const { cancellationFee: expectedFee } = await read(late);
    assertHas((await setStatus(owner, late, 'cancelled', { expectedFee })).body, { due: 99_00 });
    assert.equal((await listed(owner.get('/bookings'))).length, 4);
  });

  it('exports prices, and previews and imports a change', async () => {
    const [header] = String(await admin.get('/admin/prices.csv'))
      .trim()
      .split('\r\n');
    assert.equal(header, 'Category,Service,Hatch,Sedan,SUV,Luxury');
    const upload = (suv, dryRun) =>
      admin.try.post(
        `/admin/prices/import?dryRun=${dryRun}`,
        fileForm(`${header}\nPeriodic service,Script service,1000,1200,${suv},3000\n`, 'prices.csv'),
      );
    const { status, body } = await upload('"9,99"', true);
    assert.deepEqual([status, /row 2/i.test(body.error.message)], [422, true]);
    for (const dryRun of [true, false]) {
      assert.equal((await orderOf({})).expectedTotal, 1500_00);
      const [change] = (await upload(1600, dryRun)).body.changes;
      assertHas(change, { service: 'Script service', carClass: 'suv', from: 1500_00, to: 1600_00 });
    }
    assert.equal((await orderOf({})).expectedTotal, 1600_00);
    assert.deepEqual(await audit(world.ctx()), []);
  });
}

describeOnBoth('an operator’s script', script, { build: (options) => buildDemo({ ...options, simulation: false }) });
