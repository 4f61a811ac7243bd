import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { CAR_CLASSES, FUELS } from '@doorstep/core/cars';
import { CATEGORIES } from '@doorstep/core/categories';
import { partFields, serviceFields } from '@doorstep/core/inputs/catalogue';
import { sum } from '@doorstep/core/money';
import fc from 'fast-check';
import { assertRefused } from '../../../test/caller.js';
import { describeOnBoth } from '../../../test/world.js';
import { loadSampleCatalogue } from './sample-catalogue.js';

describeOnBoth('the catalogue', (world) => {
  let samples;
  let admin;
  const named = (name) => samples.services.find((service) => service.name === name);
  const namesFor = async (owner, q = '') =>
    (await owner.get(`/services?${new URLSearchParams({ carId: owner.car.id, q })}`)).items.map(({ name }) => name);

  before(async () => {
    samples = await loadSampleCatalogue(world.ctx(), { active: true });
    admin = await world.make.admin();
  });

  it('has at least 40 valid sample services, in every category, and loads only once', async () => {
    assert.ok(samples.services.length >= 40);
    for (const service of samples.services) assert.ok(serviceFields.parse(service).inclusions.length > 0);
    for (const part of samples.parts) partFields.parse(part);
    assert.deepEqual(new Set(samples.services.map((service) => service.category)).add('other'), new Set(CATEGORIES));
    await assertRefused(admin.try.post('/admin/catalogue/samples'), 409, 'catalogue_not_empty');
  });

  it('prices labour and parts by the car’s class and fuel', async () => {
    const owner = await world.make.owner({ car: { carClass: 'suv', fuel: 'diesel' } });
    const { price, estimatedParts } = await owner.get(
      `/services/${named('Periodic service').id}?carId=${owner.car.id}`,
    );
    assert.equal(price, 2200_00);
    assert.deepEqual(
      estimatedParts.map((part) => [part.name, part.quantity, part.price]),
      [
        ['Diesel engine oil 5W-40', 6, 3600_00],
        ['Oil filter', 1, 450_00],
        ['Air filter', 1, 700_00],
      ],
    );
  });

  it('never offers or books oil or clutch work for an EV', async () => {
    const owner = await world.make.owner({ car: { fuel: 'ev' } });
    const names = await namesFor(owner);
    assert.ok(names.includes('EV periodic service'));
    assert.deepEqual(
      names.filter((name) => /oil|clutch/i.test(name)),
      [],
    );

    const order = await world.make.order(owner, { serviceId: named('EV periodic service').id });
    const oilChange = { ...order, serviceId: named('Oil change').id, expectedTotal: 499_00 };
    await assertRefused(owner.try.post('/quotes', oilChange), 422, 'service_not_offered');
    await assertRefused(owner.try.post('/bookings', oilChange), 422, 'service_not_offered');
  });

  it('treats a class with no price as not offered, never as free', async () => {
    const owner = await world.make.owner({ car: { carClass: 'luxury' } });
    const service = await admin.post('/admin/services', {
      category: 'ac',
      name: 'Vent clean',
      durationMin: 30,
      prices: { suv: 100 },
    });
    assert.ok(!(await namesFor(owner)).includes('Vent clean'));
    const order = { carId: owner.car.id, serviceId: service.id, mode: 'doorstep' };
    await assertRefused(owner.try.post('/quotes', order), 422, 'service_not_offered');
  });

  it('finds services by name or symptom, and sees an edit at once', async () => {
    const owner = await world.make.owner();
    assert.equal((await namesFor(owner, "won't start"))[0], 'Jump start');
    assert.equal((await namesFor(owner, 'car not starting'))[0], 'Jump start');
    assert.deepEqual((await namesFor(owner, 'AC not cooling')).sort(), ['AC gas refill', 'AC service']);
    assert.deepEqual(await namesFor(owner, 'पंचर'), ['Puncture repair']);
    assert.deepEqual(await namesFor(owner, 'mushrooms'), []);
    await admin.patch(`/admin/services/${named('Interior deep cleaning').id}`, { symptoms: ['mushrooms'] });
    assert.deepEqual(await namesFor(owner, 'mushrooms'), ['Interior deep cleaning']);
  });

  it('shows a booking’s price book to its mechanic, and to no other', async () => {
    const { mechanic, booking } = await world.make.job();
    const { items } = await mechanic.get(`/parts?bookingId=${booking.id}`);
    assert.equal(items.find((part) => part.name === 'Spark plug').unitPrice, 160_00);
    assert.ok(!items.some((part) => part.name === 'Diesel filter'));
    await assertRefused((await world.make.mechanic()).try.get(`/parts?bookingId=${booking.id}`), 404, 'not_found');
    await assertRefused(mechanic.try.get(`/parts?carId=${booking.carId}`), 404, 'not_found');
  });

  it('records who changed which price, and leaves a booking and its estimates as they were', async () => {
    const owner = await world.make.owner();
    const service = named('Wiper blade replacement');
    const { partId } = service.parts[0];
    const booking = await world.make.booking(owner, { serviceId: service.id });
    const edited = await admin.patch(`/admin/services/${service.id}`, { prices: { hatch: 199_00, luxury: null } });
    await admin.patch(`/admin/parts/${partId}`, { prices: { hatch: 600_00 } });

    assert.deepEqual([edited.prices, edited.sample], [{ hatch: 199_00, sedan: 149_00, suv: 149_00 }, false]);
    const { items } = await admin.get('/admin/prices/history');
    assert.deepEqual(
      items.slice(0, 3).map(({ kind, carClass, from, to, adminName }) => [kind, carClass, from, to, adminName]),
      [
        ['part', 'hatch', 520_00, 600_00, admin.name],
        ['service', 'luxury', 299_00, null, admin.name],
        ['service', 'hatch', 149_00, 199_00, admin.name],
      ],
    );
    const kept = await owner.get(`/bookings/${booking.id}`);
    assert.deepEqual(
      [kept.total, kept.items.map((item) => [item.price, item.approval])],
      [149_00, [[520_00, 'pending']]],
    );
  });

  it('refuses a taken name, an unknown class and an unknown part, naming the field', async () => {
    const add = (details) =>
      admin.try.post('/admin/services', { category: 'ac', name: 'New', durationMin: 30, prices: {}, ...details });
    const quantities = { hatch: 1, sedan: 1, suv: 1, luxury: 1 };
    await assertRefused(add({ name: ' ac  SERVICE' }), 422, 'service_name_taken', 'name');
    await assertRefused(add({ prices: { van: 100 } }), 422, 'invalid', 'prices');
    await assertRefused(add({ prices: { suv: -1 } }), 422, 'amount_negative', 'prices.suv');
    await assertRefused(add({ parts: [{ partId: 'none', quantities }] }), 404, 'not_found', 'parts');
  });

  it('books exactly the total and the parts that it quoted, for any car, service, coupon and balance', () => {
    const situation = fc.record({
      car: fc.record({ carClass: fc.constantFrom(...CAR_CLASSES), fuel: fc.constantFrom(...FUELS) }),
      pick: fc.nat(),
      pickup: fc.boolean(),
      useRewards: fc.boolean(),
      rewardBalance: fc.nat(1000_00),
      coupon: fc.oneof(
        fc.constant(null),
        fc.record({ type: fc.constant('flat'), value: fc.integer({ min: 1, max: 3000_00 }) }),
        fc.record({ value: fc.integer({ min: 1, max: 100 }), maxDiscount: fc.nat(900_00) }),
      ),
    });
    const property = fc.asyncProperty(situation, async ({ car, pick, pickup, useRewards, rewardBalance, coupon }) => {
      const owner = await world.make.owner({ car, rewardBalance });
      const { items } = await owner.get(`/services?carId=${owner.car.id}`);
      const service = items[pick % items.length];
      const order = await world.make.order(owner, {
        serviceId: service.id,
        mode: pickup && service.pickupAllowed ? 'pickup' : 'doorstep',
        couponCode: coupon && (await world.make.coupon(coupon)).code,
        useRewards,
      });
      const { estimatedParts, ...lines } = await owner.post('/quotes', order);
      const booking = await owner.post('/bookings', { ...order, expectedTotal: lines.total });

      assert.equal(lines.labour, service.price);
      for (const [line, amount] of Object.entries(lines)) assert.equal(booking[line], amount, line);
      assert.equal(sum(booking.items.map((item) => item.price)), sum(estimatedParts.map((part) => part.price)));
    });
    return fc.assert(property, { seed: 5, numRuns: 30 });
  });
});
