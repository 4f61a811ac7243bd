import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused } from '../../../test/caller.js';
import { describeOnBoth } from '../../../test/world.js';

const SWIFT = { make: 'Maruti', model: 'Swift', fuel: 'petrol', year: 2020, regNo: 'DL3CAB1234', odometerKm: 45_000 };

describeOnBoth('cars', (world) => {
  const addCar = async (details) => (await world.make.user()).post('/cars', { ...SWIFT, ...details });

  it('takes the class from the model, whatever the owner claims', async () => {
    const claims = [
      ['Maruti', 'Swift', 'Swift', 'hatch'],
      ['maruti suzuki', 'swift dzire vdi', 'Swift Dzire', 'sedan'],
      ['Toyota', 'Fortuner', 'Fortuner', 'suv'],
      ['Toyota', 'fortunner 4x4', 'Fortuner', 'suv'],
      ['Other', 'Fortuner', 'Fortuner', 'suv'],
      ['Toyota Fortuner', '2.8', 'Fortuner', 'suv'],
      ['BMW', 'Z3', 'Z3', 'luxury'],
    ];
    for (const [make, typed, model, carClass] of claims) {
      const car = await addCar({ make, model: typed, carClass: 'hatch' });
      assert.deepEqual([car.model, car.carClass], [model, carClass]);
    }
  });

  it('keeps a listed car’s class through an edit, and follows a change of model', async () => {
    const owner = await world.make.user();
    const { id } = await owner.post('/cars', { ...SWIFT, make: 'Toyota', model: 'Fortuner' });
    assert.equal((await owner.patch(`/cars/${id}`, { carClass: 'hatch' })).carClass, 'suv');
    assert.equal((await owner.patch(`/cars/${id}`, { model: 'Camry' })).carClass, 'sedan');
    await assertRefused(owner.try.patch(`/cars/${id}`, { model: 'Crown' }), 422, 'car_class_required', 'carClass');
  });

  it('has an admin review an unlisted car, and tells the owner of a new class', async () => {
    const [owner, admin] = [await world.make.user(), await world.make.admin()];
    const unlisted = { ...SWIFT, make: 'Sipani', model: 'Montana' };
    await assertRefused(owner.try.post('/cars', unlisted), 422, 'car_class_required', 'carClass');
    const { id } = await owner.post('/cars', { ...unlisted, carClass: 'hatch' });
    const isWaiting = async () => (await admin.get('/admin/unlisted-cars')).items.some((car) => car.id === id);
    assert.ok(await isWaiting());

    await admin.post(`/admin/unlisted-cars/${id}/review`, { carClass: 'sedan' });
    await owner.patch(`/cars/${id}`, { ...unlisted, carClass: 'sedan', year: 1995 });
    assert.ok(!(await isWaiting()));
    assert.equal((await owner.get('/notices')).items[0].kind, 'car_reviewed');
    await owner.patch(`/cars/${id}`, { carClass: 'hatch' });
    assert.ok(await isWaiting());
  });

  it('lets an admin add and correct models, and owners’ cars follow', async () => {
    const [owner, admin] = [await world.make.user(), await world.make.admin()];
    const best = async (q) => (await owner.get(`/car-models?q=${q}`)).items[0];
    const car = await owner.post('/cars', { ...SWIFT, model: 'Omni' });
    await admin.patch(`/admin/car-models/${(await best('omni')).id}`, { carClass: 'hatch' });
    assert.equal((await owner.get(`/cars/${car.id}`)).carClass, 'hatch');

    const model = { make: 'Tata', model: 'Avinya', carClass: 'suv', fuels: ['ev'] };
    await admin.post('/admin/car-models', model);
    assert.equal((await best('avinia')).model, 'Avinya');
    await assertRefused(admin.try.post('/admin/car-models', { ...model, model: 'nexon' }), 422, 'car_model_exists');
  });

  it('keeps a plate unique among one owner’s undeleted cars, however it is written', async () => {
    const owner = await world.make.user();
    const twins = await Promise.all(
      ['dl 3c ab 1234', 'DL-03-CAB-1234'].map((regNo) => owner.try.post('/cars', { ...SWIFT, regNo })),
    );
    assert.deepEqual(twins.map(({ code }) => code).sort(), ['plate_taken', undefined]);
    await addCar();
    await owner.delete(`/cars/${twins.find(({ code }) => !code).body.id}`);
    assert.equal((await owner.post('/cars', SWIFT)).regNo, 'DL3CAB1234');
  });

  it('names the field at fault', async () => {
    const owner = await world.make.user();
    await assertRefused(owner.try.post('/cars', { ...SWIFT, regNo: 'XX1' }), 422, 'plate_invalid', 'regNo');
    await assertRefused(owner.try.post('/cars', { ...SWIFT, year: 2032 }), 422, 'year_invalid', 'year');
    await assertRefused(owner.try.post('/cars', { ...SWIFT, odometerKm: -1 }), 422, 'too_low', 'odometerKm');
  });

  it('makes the first car the default, and passes that on when it is deleted', async () => {
    const owner = await world.make.user();
    const first = await owner.post('/cars', SWIFT);
    const second = await owner.post('/cars', { ...SWIFT, regNo: '22BH1234AA' });
    const defaults = [];
    for (const car of [first, second]) {
      defaults.push((await owner.get('/me')).defaultCarId);
      await owner.delete(`/cars/${car.id}`);
    }
    assert.deepEqual([...defaults, (await owner.get('/me')).defaultCarId], [first.id, second.id, null]);
  });

  it('deletes a car only once its bookings are closed, and keeps them', async () => {
    const open = await world.make.job();
    await assertRefused(open.owner.try.delete(`/cars/${open.owner.car.id}`), 409, 'car_has_open_booking');
    const { owner, booking } = await world.make.job({ status: 'completed' });
    await owner.delete(`/cars/${owner.car.id}`);
    assert.equal((await owner.get(`/bookings/${booking.id}`)).car.regNo, owner.car.regNo);
  });

  it('never leaves an open booking on a deleted car', async () => {
    for (let round = 0; round < 8; round += 1) {
      const owner = await world.make.owner();
      const order = await world.make.order(owner);
      const race = [() => owner.try.post('/bookings', order), () => owner.try.delete(`/cars/${owner.car.id}`)];
      const answers = await Promise.all((round % 2 ? race : race.reverse()).map((send) => send()));
      assert.equal(answers.filter(({ status }) => status === 200).length, 1);
    }
  });

  it('answers 404 for someone else’s car or address', async () => {
    const [{ car, address }, other] = [await world.make.owner(), await world.make.user()];
    const attempts = [
      other.try.get(`/cars/${car.id}`),
      other.try.patch(`/cars/${car.id}`, { year: 2001 }),
      other.try.delete(`/cars/${car.id}`),
      other.try.get(`/cars/${car.id}/odometer`),
      other.try.post(`/cars/${car.id}/odometer`, { km: 1 }),
      other.try.get(`/services?carId=${car.id}`),
      other.try.put(`/addresses/${address.id}`, address),
    ];
    for (const attempt of attempts) await assertRefused(attempt, 404, 'not_found');
  });

  it('keeps 20 addresses, lists them all, and takes another once one is deleted', async () => {
    const { address, ...owner } = await world.make.owner();
    for (let count = 1; count < 20; count += 1) await owner.post('/addresses', address);
    await assertRefused(owner.try.post('/addresses', address), 422, 'too_many_addresses');
    assert.equal((await owner.get('/addresses')).items.length, 20);
    await owner.delete(`/addresses/${address.id}`);
    await owner.post('/addresses', address);
  });

  it('leaves a booking’s address alone when the saved one changes', async () => {
    const owner = await world.make.owner();
    const booking = await world.make.booking(owner);
    await owner.put(`/addresses/${owner.address.id}`, { ...owner.address, text: 'Moved' });
    assert.equal((await owner.get('/addresses')).items[0].text, 'Moved');
    assert.equal((await owner.get(`/bookings/${booking.id}`)).address.text, owner.address.text);
  });
});
