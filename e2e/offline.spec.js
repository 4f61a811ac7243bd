import { expect, shots, signIn, test } from './support/index.js';

test.use({ worldOptions: { standIn: true } });

const OFFLINE = "You're offline";
const NO_CONNECTION = 'No connection. Showing what was saved.';

const button = (page, name) => page.getByRole('button', { name });
const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const text = (page, words) => page.getByText(words).filter({ visible: true }).first();
const stored = (page) => page.evaluate(() => Object.entries(localStorage).join());

async function untilStored(page, ...words) {
  for (const word of words) await expect.poll(() => stored(page)).toContain(word);
}

/** A phone carries the app's own files, so only calls to the server fail. Gives a function that reconnects. */
async function startOffline(page, path = '') {
  const isApi = (url) => !url.pathname.startsWith('/app');
  await page.route(isApi, (route) => route.abort('internetdisconnected'));
  await page.goto(path);
  return () => page.unroute(isApi);
}

async function openCheckout({ world, open }, owner) {
  const page = await open(owner, `book/${(await world.make.defaultService()).id}`);
  await button(page, 'Continue').click();
  await expect(button(page, 'Confirm booking')).toBeEnabled();
  return page;
}

const bookingsOf = async (owner) => (await owner.get('/bookings')).items;

test('an owner’s screens open from the cache after a cold start, and catch up afterwards', async ({ world, open }) => {
  const { owner, booking: past } = await world.make.job({ status: 'paid' });
  const { booking, mechanic } = await world.make.job({ owner });
  const page = await open(owner);
  await untilStored(page, past.id, booking.id, '"cars"', '"services"');

  const reconnect = await startOffline(page);
  await expect(text(page, NO_CONNECTION)).toBeVisible();
  await expect(button(page, /^Periodic service.*₹1,500/)).toBeVisible();
  await shots(page, 'offline-home');
  await tab(page, 'Garage').click();
  await button(page, owner.car.regNo).click();
  await expect(page.getByRole('heading', { name: 'Swift' })).toBeVisible();
  await shots(page, 'offline-car');
  await button(page, 'Back').click();
  await tab(page, 'Account').click();
  await expect(text(page, 'Asha Rao')).toBeVisible();

  await tab(page, 'Book').click();
  await button(page, 'General check').click();
  await expect(page.getByRole('heading', { name: OFFLINE })).toBeVisible();

  await page.goto('bookings');
  await page.getByRole('radio', { name: 'Past' }).click();
  await button(page, 'Invoice').click();
  await expect(text(page, 'Paid in full')).toBeVisible();
  await page.goto(`bookings/${booking.id}`);
  await expect(page.getByRole('img', { name: `Handover code ${[...booking.handoverCode].join(' ')}` })).toBeVisible();

  await mechanic.patch(`/bookings/${booking.id}/status`, { status: 'en_route' });
  await reconnect();
  await expect(page.getByRole('heading', { name: 'Ravi Kumar has set off' })).toBeVisible();
  await expect(text(page, NO_CONNECTION)).toBeHidden();
});

test('a mechanic’s job sheet opens offline, unseen before, and its step waits for the network', async ({
  world,
  open,
}) => {
  const { mechanic, booking } = await world.make.job({ status: 'en_route' });
  const page = await open(mechanic);
  await untilStored(page, `"one","${booking.id}"`, '"jobs"');

  const reconnect = await startOffline(page);
  await button(page, 'General check').click();
  await expect(text(page, '12, 4th Cross, Indiranagar')).toBeVisible();
  await button(page, 'I have arrived').click();
  await expect(page.getByRole('alert')).toContainText(OFFLINE);
  await shots(page, 'offline-job');

  await reconnect();
  await expect(text(page, NO_CONNECTION)).toBeHidden();
  expect((await mechanic.get(`/bookings/${booking.id}`)).status, 'nothing was queued').toBe('en_route');
  await button(page, 'I have arrived').click();
  await expect(button(page, 'Start work')).toBeVisible();
});

test('the dispatch board says that it is offline, and loads when the network is back', async ({ world, open }) => {
  await world.make.booking(await world.make.owner());
  const page = await open(await world.make.admin());
  const reconnect = await startOffline(page);
  await expect(page.getByRole('heading', { name: OFFLINE })).toBeVisible();
  await reconnect();
  await expect(button(page, 'General check')).toBeVisible();
});

test('offline, Confirm says so and keeps what was typed', async ({ world, open }) => {
  const owner = await world.make.owner();
  const page = await openCheckout({ world, open }, owner);
  await page.getByLabel('Note for the mechanic').fill('Rattle at the back');
  await page.context().setOffline(true);
  await button(page, 'Confirm booking').click();
  await expect(page.getByRole('alert')).toContainText(OFFLINE);

  await page.context().setOffline(false);
  await button(page, 'Confirm booking').click();
  await expect(page.getByRole('heading', { name: 'Booking confirmed' })).toBeVisible();
  expect(await bookingsOf(owner)).toMatchObject([{ notes: 'Rattle at the back' }]);
});

test('offline, an approval and a payment say so and change nothing', async ({ world, open }) => {
  const { owner, mechanic, booking } = await world.make.job({ status: 'in_progress' });
  await mechanic.post(`/bookings/${booking.id}/items`, { kind: 'part', name: 'Brake pads', price: 800_00 });
  const done = await world.make.job({ owner, status: 'completed' });
  await done.mechanic.post('/payments/cash', { bookingId: done.booking.id, method: 'cash' });
  const page = await open(owner);
  await expect(button(page, 'needs your approval')).toBeVisible();
  await page.context().setOffline(true);

  await button(page, 'needs your approval').click();
  await button(page, 'Approve ₹800').click();
  await expect(page.getByRole('alert')).toContainText(OFFLINE);
  await button(page, 'Back').click();
  await button(page, 'Confirm that you paid ₹1,500').click();
  await button(page, 'Yes, I paid').click();
  await expect(page.getByRole('alert')).toContainText(OFFLINE);
  expect(await bookingsOf(owner)).toMatchObject([{ status: 'completed' }, { total: 1500_00 }]);
});

test('a 409 shows its reason, and a 401 returns to Sign in and then to the same screen', async ({ world, open }) => {
  const owner = await world.make.owner();
  const page = await openCheckout({ world, open }, owner);
  world.force('POST /bookings', 'slot_full');
  await button(page, 'Confirm booking').click();
  await expect(page.getByRole('alert')).toContainText('Slot just filled');

  await untilStored(page, owner.car.regNo);
  world.force('POST /bookings', 401);
  await button(page, 'Confirm booking').click();
  await expect(text(page, 'You have been signed out')).toBeVisible();
  await expect.poll(() => stored(page)).not.toContain(owner.id);

  world.restore();
  await signIn(page, world, { phone: owner.phone });
  await button(page, 'Confirm booking').click();
  await expect(page.getByRole('heading', { name: 'Booking confirmed' })).toBeVisible();
  expect(await bookingsOf(owner)).toHaveLength(1);
});

test('after 15 s a call offers a retry, which books once and signs in with the same code', async ({ world, open }) => {
  const [owner, returning] = [await world.make.owner(), await world.make.owner()];
  const checkout = await openCheckout({ world, open }, owner);
  const visitor = await open(null);
  for (const route of ['POST /bookings', 'POST /auth/verify', 'GET /rewards']) world.force(route, 'timeout');
  await button(checkout, 'Confirm booking').click();
  await signIn(visitor, world, { phone: returning.phone });
  const reader = await open(returning, 'offers');

  const pages = [checkout, visitor, reader];
  for (const page of pages) await expect(text(page, 'This is taking too long')).toBeVisible({ timeout: 30_000 });
  await shots(checkout, 'timeout');
  const [first] = await bookingsOf(owner);
  world.restore();
  for (const page of pages) await button(page, 'Try again').click();

  await expect(text(checkout, `Reference ${first.reference}`)).toBeVisible();
  expect(await bookingsOf(owner)).toHaveLength(1);
  await expect(tab(visitor, 'Home')).toBeVisible();
  await expect(text(reader, 'No rewards yet')).toBeVisible();
});

test('the next account sees nothing of the last one, on screen, in storage or in another tab', async ({
  world,
  open,
}) => {
  const first = await world.make.owner({ name: 'Farah Khan', car: { model: 'Baleno' } });
  await world.make.booking(first);
  const second = await world.make.owner({ name: 'Sanjay Patil' });
  const page = await open(first);
  const otherTab = await page.context().newPage();
  await otherTab.goto('garage');
  await expect(button(otherTab, 'Baleno')).toBeVisible();
  await untilStored(page, 'Baleno');

  // The first account's garage is asked for, and answered only once the second has signed in.
  let deliver;
  const held = new Promise((resolve) => (deliver = resolve));
  await page.route('**/cars', async (route) => {
    if (!route.request().headers().authorization.includes(first.token)) return route.continue();
    const response = await route.fetch();
    await held;
    return route.fulfill({ response });
  });
  await Promise.all([page.waitForRequest('**/cars'), page.reload()]);
  await tab(page, 'Account').click();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(otherTab.getByLabel('Mobile number')).toBeVisible();
  await otherTab.close();
  await signIn(page, world, { phone: second.phone });
  await expect(page.getByRole('heading', { name: 'Hi, Sanjay' })).toBeVisible();
  await Promise.all([
    page.waitForResponse((reply) => reply.request().headers().authorization?.includes(first.token)),
    deliver(),
  ]);
  await untilStored(page, second.car.regNo);

  await startOffline(page, 'garage');
  await expect(button(page, second.car.regNo)).toBeVisible();
  const everything = (await page.content()) + (await stored(page));
  for (const trace of [first.id, first.token, first.car.regNo, 'Farah', 'Baleno'])
    expect(everything).not.toContain(trace);
  expect((await first.try.get('/me')).status).toBe(401);
});
