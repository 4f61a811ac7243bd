import { DAY, MINUTE } from '@doorstep/core/city-time';
import { plainPicture, uploadAs } from '../server/test/pictures.js';
import { bookPart, stockBrakes } from '../server/test/price-book.js';
import { expect, shots, test } from './support/index.js';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const group = (scope, name) => scope.getByRole('group', { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true });

for (const [mode, status, quote, raised] of [
  ['doorstep', 'in_progress', '₹1,500', '₹2,300'],
  ['pickup', 'dropped', '₹1,699', '₹2,499'],
]) {
  async function bothOnScreen(world, open) {
    const { owner, mechanic, booking } = await world.make.job({ mode, status });
    return Promise.all([open(owner, `bookings/${booking.id}`), open(mechanic, `jobs/${booking.id}`)]);
  }

  test(
    `check 7: a ₹800 brake pad joins a ${mode} total only on approval`,
    { tag: '@acceptance' },
    async ({ world, open }) => {
      await stockBrakes(world);
      const [owner, mechanic] = await bothOnScreen(world, open);
      await expect(group(owner, `Total ${quote}`)).toBeVisible();

      // Three taps.
      await button(mechanic, 'Add a part or extra work').click();
      await mechanic.getByRole('button', { name: /Brake pad.*₹800/ }).click();
      await button(mechanic, 'Send to the owner').click();

      const card = group(owner, 'Decide on Brake pad');
      await expect(group(card, `If you approve ${raised}`)).toBeVisible();
      for (const page of [owner, mechanic]) await expect(group(page, `Total ${quote}`)).toBeVisible();

      await button(card, 'Approve ₹800').click();
      for (const page of [owner, mechanic]) await expect(group(page, `Total ${raised}`)).toBeVisible();
      await expect(card).toBeHidden();
      await expect(group(mechanic, 'Brake pad')).toContainText('Approved');
    },
  );

  test(
    `check 8: pending extra work blocks Complete on a ${mode} job`,
    { tag: '@acceptance' },
    async ({ world, open }) => {
      const [owner, mechanic] = await bothOnScreen(world, open);
      await button(mechanic, 'Add a part or extra work').click();
      await button(mechanic, 'Extra work').click();
      await mechanic.getByLabel('Name of the work').fill('Radiator flush');
      await mechanic.getByLabel('Price in all').fill('Rs. 600/-');
      await mechanic.getByRole('checkbox', { name: 'The job can’t be finished without it' }).click();
      await button(mechanic, 'Send to the owner').click();
      await expect(shown(mechanic, 'Waiting for the owner to decide 1 item')).toBeVisible();
      await expect(button(mechanic, 'Complete')).toBeDisabled();

      await button(group(owner, 'Decide on Radiator flush'), 'Decline').click();
      await expect(shown(owner, /can’t be finished without it\..*labour of ₹1,500 stays payable/)).toBeVisible();
      await button(owner, 'Yes, decline').click();

      await button(mechanic, 'Complete').click();
      await button(mechanic, 'Finish and bill').click();
      await expect(button(mechanic, 'Back to my jobs')).toBeVisible();
      await expect(group(mechanic, `Total ${quote}`)).toBeVisible();
    },
  );
}

test('the card carries the evidence, and a revision or an alternative is put to the owner', async ({ world, open }) => {
  const book = await stockBrakes(world, { serviceName: 'Brake service' });
  const earlier = await world.make.job({ status: 'in_progress' });
  const fitted = await earlier.mechanic.post(`/bookings/${earlier.booking.id}/items`, bookPart(book.pads));
  await earlier.owner.patch(`/items/${fitted.id}`, { approval: 'approved', version: 1 });
  await earlier.mechanic.patch(`/bookings/${earlier.booking.id}/status`, { status: 'completed' });
  world.clock.advance(20 * DAY);
  const job = await world.make.job({ owner: earlier.owner, status: 'in_progress', serviceId: book.service.id });

  const mechanic = await open(job.mechanic, `jobs/${job.booking.id}`);
  await expect(shown(mechanic, 'Ask for or withdraw 2 estimated parts first')).toBeVisible();
  await shots(mechanic, 'run-estimates', { height: 1500 });
  await button(group(mechanic, 'Brake fluid'), 'Withdraw').click();
  await button(mechanic, 'Withdraw it').click();
  await button(group(mechanic, 'Brake pad'), 'Revise').click();
  await mechanic.getByLabel('Price in all').fill('840');
  await mechanic.getByRole('radio', { name: 'Safety' }).click();
  await mechanic.getByLabel('Why does the car need it?').fill('Worn down to 2 mm');
  const chooser = mechanic.waitForEvent('filechooser');
  await button(mechanic, 'Photos: Gallery').click();
  await (await chooser).setFiles({ name: 'pad.jpg', mimeType: 'image/jpeg', buffer: await plainPicture('sienna') });
  await expect(button(mechanic, 'Enlarge Photos 1')).toBeVisible();
  await button(mechanic, 'Send to the owner').click();
  await expect(shown(mechanic, 'This is ₹40 above the price book. Tell the owner why.')).toBeVisible();
  await shots(mechanic, 'run-form');
  await mechanic.getByLabel('Why is it ₹40 above list?').fill('Bought from a local shop');
  await button(mechanic, 'Send to the owner').click();
  await expect(group(mechanic, 'Brake pad')).toContainText('Awaiting approval');

  const owner = await open(job.owner);
  await owner.getByRole('button', { name: /1 item needs your approval/ }).click();
  const card = group(owner, 'Decide on Brake pad');
  for (const evidence of [
    'Price: was ₹800, now ₹840',
    '₹40 above list',
    'Bought from a local shop',
    'Safety',
    'Worn down to 2 mm',
    'Bosch · Aftermarket · 6-month warranty',
    'The last one is under warranty until 9 Jul 2030',
  ]) {
    await expect(card).toContainText(evidence);
  }
  await shots(owner, 'card', { height: 1300 });
  await button(card, 'Enlarge Photo of Brake pad 1').click();
  await expect(button(owner.getByRole('dialog'), 'Zoom in')).toBeVisible();

  await button(group(mechanic, 'Brake pad'), 'Alternative').click();
  await shots(mechanic, 'run-picker');
  await mechanic.getByRole('button', { name: /Brake pad.*OEM/ }).click();
  await button(mechanic, 'Send to the owner').click();
  await expect(shown(mechanic, 'Option 2 of 2')).toBeVisible();
  await owner.reload();
  await card.getByRole('radio', { name: /OEM/ }).click();
  await shots(owner, 'card-choice', { height: 1100 });
  await button(card, 'Approve ₹1,400').click();
  await expect(group(owner, 'Total ₹2,900')).toBeVisible();
  await expect(card).toBeHidden();

  await mechanic.reload();
  await button(mechanic, 'Mark as not fitted').click();
  await button(mechanic, 'Take it off the bill').click();
  await expect(group(mechanic, 'Total ₹1,500')).toBeVisible();
});

test('an approval of a price that has just changed is refused, and the new one is shown', async ({ world, open }) => {
  const job = await world.make.job({ status: 'in_progress' });
  const pads = { kind: 'part', name: 'Brake pad', price: 800_00 };
  const item = await job.mechanic.post(`/bookings/${job.booking.id}/items`, pads);
  const owner = await open(job.owner, `bookings/${job.booking.id}`);
  await owner.route('**/items/*', async (route) => {
    await job.mechanic.patch(`/items/${item.id}`, { price: 1200_00, version: 1 });
    await route.continue();
  });
  await button(owner, 'Approve ₹800').click();
  await expect(shown(owner, 'Price: was ₹800, now ₹1,200')).toBeVisible();
  await expect(button(owner, 'Approve ₹1,200')).toBeEnabled();
  await expect(group(owner, 'Total ₹1,500')).toBeVisible();
});

test('an owner may decide an estimate early, and a changed quantity keeps the book’s rate', async ({ world, open }) => {
  const { service } = await stockBrakes(world);
  const job = await world.make.job({ status: 'arrived', serviceId: service.id });
  const owner = await open(job.owner, `bookings/${job.booking.id}`);
  await owner.getByRole('button', { name: /^Brake pad/ }).click();
  await button(owner, 'Approve ₹800').click();
  await expect(group(owner, 'Total ₹2,300')).toBeVisible();

  const mechanic = await open(job.mechanic, `jobs/${job.booking.id}`);
  await button(group(mechanic, 'Brake fluid'), 'Revise').click();
  await button(mechanic, 'Increase Quantity').click();
  await button(mechanic, 'Send to the owner').click();
  await expect(group(mechanic, 'Brake fluid')).toContainText(/₹675.*1\.5 litres.*Awaiting approval/);
});

test('the record reaches the report, the car and the office', async ({ world, open }) => {
  const book = await stockBrakes(world, { serviceName: 'Brake service' });
  const { owner, mechanic, admin, booking } = await world.make.job({
    status: 'in_progress',
    serviceId: book.service.id,
  });
  const url = `/bookings/${booking.id}`;
  const [pads, fluid] = booking.items;
  const photoIds = [await uploadAs(mechanic)];
  await mechanic.patch(`/items/${pads.id}`, { price: 840_00, priceReason: 'Local shop', photoIds, version: 1 });
  await mechanic.patch(`/items/${fluid.id}`, { reason: 'Dark, with water in it', urgency: 'soon', version: 1 });

  world.clock.advance(15 * MINUTE);
  const office = await open(admin, 'admin/dispatch');
  await office.getByRole('tab', { name: /Attention/ }).click();
  await expect(shown(office, 'Approval waiting')).toBeVisible();

  await owner.patch(`/items/${pads.id}`, { approval: 'approved', version: 2 });
  await owner.patch(`/items/${fluid.id}`, { approval: 'declined', version: 2 });
  for (const position of [0, 1]) await mechanic.put(`${url}/checklist/${position}`, { done: true });
  const report = { notes: 'Brake gently for the first 100 km.', photoIds };
  await mechanic.patch(`${url}/status`, { status: 'completed', odometerKm: 45_000, report });

  const page = await open(owner, `bookings/${booking.id}/report`);
  await expect(shown(page, '₹1,500 as quoted, and ₹840 that you approved')).toBeVisible();
  await expect(group(page, 'Road test: not ticked')).toBeVisible();
  await expect(shown(page, '45,000 km')).toBeVisible();
  await shots(page, 'report', { height: 1500 });
  await page.getByRole('button', { name: /Brake pad/ }).click();
  await expect(page.getByRole('list', { name: 'History' })).toContainText(
    /Estimated at ₹800.*Ravi Kumar revised it.*Asha Rao approved it at ₹840/s,
  );
  await shots(page, 'history');

  await page.goto(`garage/${owner.car.id}`);
  await expect(group(page, 'Brake fluid')).toContainText('Dark, with water in it');
  await expect(group(page, 'Brake fluid')).toContainText(`as part of ${book.service.name}`);
  await shots(page, 'advice');
  await button(page, 'Book this').click();
  await expect(page).toHaveURL(new RegExp(book.service.id));
  await page.goBack();
  await button(page, 'Dismiss').click();
  await button(page, 'Dismiss it').click();
  await expect(shown(page, 'Advice for this car')).toBeHidden();

  await office.goto('admin/proposal-rates');
  await expect(office.getByRole('button', { name: /Ravi Kumar/ })).toContainText(/Above the book50%.*Declined50%/);
  await shots(office, 'rates');
  await office.goto(`admin/bookings/${booking.id}`);
  await expect(office.getByRole('button', { name: /Brake fluid.*Declined/ })).toBeVisible();
  await shots(office, 'admin-booking', { height: 1600 });
});
