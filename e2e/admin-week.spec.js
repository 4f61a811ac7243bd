import { finish } from '../server/test/money.js';
import { expect, test } from './support/index.js';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const radio = (page, name) => page.getByRole('radio', { name });

test('cash that was paid in part stays in its mechanic’s takings, and the story keeps the dispute', async ({
  world,
  open,
}) => {
  const job = await world.make.job({ status: 'in_progress' });
  await finish(job);
  const payment = await job.mechanic.post('/payments/cash', { bookingId: job.booking.id, method: 'cash' });
  await job.owner.post(`/payments/${payment.id}/dispute`, { reason: 'I gave only 1,000' });
  const page = await open(job.admin, 'admin/money');

  await button(page, 'Decide').click();
  await expect(button(page, /^Call (Asha Rao|Ravi Kumar) on/)).toHaveCount(2);
  await radio(page, /^Part of it/).click();
  await page.getByLabel('Amount that the mechanic got').fill('₹1,000');
  await page.getByLabel('Reason').fill('Both agree');
  await button(page, 'Save decision').click();
  await button(page, 'See mechanics’ cash').click();
  await expect(page.getByRole('group', { name: 'Cash ₹1,000' })).toBeVisible();

  await page.goto(`admin/bookings/${job.booking.id}`);
  await expect(page.getByRole('group', { name: 'Due ₹500' })).toBeVisible();
  await expect(page.getByRole('list', { name: 'Story' })).toContainText(/I gave only 1,000.*paid in part/);
});

test('the board and Slots keep to the city last chosen, and Operations adds the cities up', async ({ world, open }) => {
  const { admin, mechanic } = await world.make.job({ status: 'paid' });
  const center = { lat: 18.5204, lng: 73.8567 };
  const pune = await world.make.city({ name: 'Pune', center, localities: [{ name: 'Kothrud', ...center }] });
  const booking = await world.make.booking(await world.make.owner({ cityId: pune.id, address: center }));
  const page = await open(admin, 'admin/dispatch');
  await button(page, /change city/).click();
  await radio(page, /^Pune/).click();
  await expect.poll(async () => (await admin.get('/me')).cityId).toBe(pune.id);

  await page.getByRole('tab', { name: 'Operations' }).click();
  await expect(page.getByRole('group', { name: 'Today in 2 cities' })).toContainText(/₹1,500.*1Unassigned.*1Done/);
  await button(page, /^Slots/).click();
  await expect(radio(page, 'Pune')).toBeChecked();
  await button(page, /open bookings/).click();
  await expect(button(page, new RegExp(booking.reference))).toContainText('Kothrud, Pune');

  await page.goto(`admin/mechanics/${mechanic.id}`);
  await button(page, 'Jobs').click();
  await expect(button(page, /General check/)).toHaveText([/Paid/]);
});

test('a job that is on offer never says that no one can take it', async ({ world, open }) => {
  const [admin, mechanic] = [await world.make.admin(), await world.make.mechanic()];
  const { id } = await world.make.booking(await world.make.owner());
  await admin.post(`/admin/bookings/${id}/offer`, { mechanicId: mechanic.id });
  const page = await open(admin, 'admin/dispatch');
  await button(page, /Offered to Ravi Kumar/).click();
  await expect(page.getByRole('dialog')).toContainText(/Offered to Ravi Kumar.*no one else to ask/);
  await expect(page.getByText('No one can take it')).toHaveCount(0);
});
