import { updateRow } from '../server/src/platform/database/rows.js';
import { callerFor } from '../server/test/caller.js';
import { expect, shots, test } from './support/index.js';

const BRIDGE = { callBridgeNumber: '+918040000000', callBridgeSecret: 'a-secret-for-these-tests-only' };

test('with no bridge, a call becomes a call-back that an admin closes', async ({ world, open }) => {
  const { owner, admin, booking } = await world.make.job({ status: 'en_route' });
  const page = await open(owner, `bookings/${booking.id}`);
  await page.getByRole('button', { name: 'Call the mechanic' }).click();
  await expect(page.getByText('We will call you back')).toBeVisible();
  await shots(page, 'call-back');

  const desk = await open(admin, 'admin/requests');
  await desk.getByRole('button', { name: 'Mark done' }).click();
  await desk.getByLabel('What came of the call').fill('Connected them');
  await desk.getByRole('dialog').getByRole('button', { name: 'Mark done' }).click();
  await expect(desk.getByText('Nothing is waiting')).toBeVisible();
});

test.describe('with a bridge', () => {
  test.use({ worldOptions: { settings: BRIDGE } });

  test('the mechanic gets a PIN that the phone system turns into the owner’s number', async ({ world, open }) => {
    const { owner, mechanic, booking } = await world.make.job();
    const page = await open(mechanic, `jobs/${booking.id}`);
    await page.getByRole('button', { name: 'Call the owner' }).click();
    const pin = await page
      .getByRole('dialog')
      .getByText(/^\d{6}$/)
      .textContent();
    await expect(page.getByText(BRIDGE.callBridgeNumber)).toBeVisible();
    expect(await page.content()).not.toContain(owner.phone.slice(3));
    await shots(page, 'call-bridge');

    const phoneSystem = callerFor(world.app, BRIDGE.callBridgeSecret);
    expect(await phoneSystem.post('/calls/resolve', { pin })).toEqual({ connectTo: owner.phone });
  });
});

test('the map’s pin moves by drag and by keyboard', async ({ world, open }) => {
  const admin = await world.make.admin();
  const page = await open(admin, `admin/city?cityId=${admin.cityId}`);
  const centre = async () => (await page.getByLabel('Centre', { exact: true }).inputValue()).split(',').map(Number);
  const [lat, lng] = await centre();

  await page.getByRole('img', { name: 'Pin' }).hover();
  const { x, y } = await page.getByRole('img', { name: 'Pin' }).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 60, y - 20, { steps: 4 });
  await page.mouse.up();
  await expect.poll(async () => (await centre())[1]).toBeGreaterThan(lng);
  expect((await centre())[0]).toBeGreaterThan(lat);

  await page.getByRole('application').press('Enter');
  await expect.poll(async () => (await centre())[0]).toBeCloseTo(lat, 2);
});

test('a tap that just misses a small marker opens it', async ({ world, open }) => {
  const mechanic = await world.make.mechanic();
  const page = await open(await world.make.admin(), '', { viewport: { width: 1280, height: 900 } });
  const marker = page.getByRole('img', { name: new RegExp(`^${mechanic.name}`) });
  await marker.hover();
  const { x, y, width, height } = await marker.boundingBox();
  await page.mouse.click(x + width / 2 + 20, y + height / 2);
  await expect(page.getByRole('dialog', { name: mechanic.name })).toBeVisible();
});

test('a locality’s name steps aside for the owner’s door', async ({ world, open }) => {
  const door = { lat: 12.9784, lng: 77.6408 };
  const city = await world.make.defaultCity();
  await updateRow(world.ctx(), 'cities', city.id, { localities: [{ name: 'Domlur', ...door }] });
  const { owner, booking } = await world.make.job({
    owner: await world.make.owner({ address: door }),
    status: 'en_route',
  });
  const page = await open(owner, `bookings/${booking.id}`);
  const map = page.getByRole('application');
  await expect(async () => {
    const [disc, name] = await Promise.all(
      [map.getByRole('img', { name: 'Home' }), map.getByText('Domlur')].map((it) => it.boundingBox()),
    );
    expect(name.y).toBeGreaterThanOrEqual(disc.y + disc.height);
  }).toPass({ timeout: 15_000 });
  await shots(page, 'door-and-name');
});
