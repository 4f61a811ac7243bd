import { openForBusiness } from '../server/test/money.js';
import { expectAccessible } from './support/accessibility.js';
import { expect, test } from './support/index.js';

const PHONE = { viewport: { width: 360, height: 740 } };

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const tab = (page, name) => page.getByRole('tab', { name });

async function submitSheet(page, title, label, text) {
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel(label).fill(text);
  await button(sheet, title).click();
  await expect(sheet).toHaveCount(0);
}

test('the admin’s screens pass axe, with targets of 44 px', async ({ world, open }) => {
  test.slow();
  await openForBusiness(world);
  const { admin, owner, booking } = await world.make.job({ status: 'arrived' });
  await owner.post(`/bookings/${booking.id}/call`);
  await owner.post('/payments', { bookingId: booking.id });
  await world.make.booking(owner);
  await world.make.coupon();

  // Each screen, by a control that shows once it has loaded. A list's later ones lead on to a pane or a sheet.
  const screens = {
    dispatch: [/^General check/, /^Offer to/],
    mechanics: ['See verified mechanics', /^Ravi Kumar/, 'Suspend'],
    catalogue: [/^General check/, 'Save'],
    money: ['Match', 'Match payment'],
    coupons: ['New coupon', 'Create coupon'],
    operations: [/^Audit log/, /^Offered a job/, 'Reschedule'],
    bookings: [new RegExp(booking.reference)],
    requests: ['Mark done'],
    slots: ['Weekly template', 'Save'],
    cities: [/^Bengaluru/, 'Upload GeoJSON'],
    setup: [/^Business details/, 'Save details'],
    admins: ['Add an admin'],
  };
  const page = await open(admin, '', PHONE);
  for (const [path, names] of Object.entries(screens)) {
    await page.goto(`admin/${path}`);
    for (const name of names) {
      await button(page, name).waitFor();
      await expectAccessible(page, `${path} at ${name}`);
      if (name !== names.at(-1)) await button(page, name).click();
    }
  }
});

test('a sick mechanic’s jobs are passed on or rescheduled, and Back returns to the board', async ({ world, open }) => {
  const { admin, owner, mechanic } = await world.make.job({ status: 'in_progress' });
  const { items: slots } = await owner.get(`/slots?cityId=${owner.cityId}`);
  const later = await world.make.job({ mechanic, slotId: slots[5].id });
  await later.owner.post(`/bookings/${later.booking.id}/call`);
  await world.make.mechanic({ name: 'Imran Pasha' });
  const page = await open(admin, 'admin/dispatch', PHONE);

  await tab(page, /^On duty/).click();
  await button(page, /^Ravi Kumar, On a job, 2 jobs/).click();
  await button(page, 'Give time off').click();
  await submitSheet(page, 'Give time off', 'Reason', 'Fever');
  await expect(tab(page, 'On duty 1')).toBeVisible();
  await tab(page, 'Attention 2').click();
  await button(page, /^Off duty during a job/).click();
  await button(page, 'Pass to Imran Pasha').click();
  await button(page, 'Pass on').click();

  await button(page, /^Call-back request/).click();
  await button(page, 'Mark done').click();
  await submitSheet(page, 'Mark done', 'What came of the call', 'Tomorrow suits them');
  await button(page, 'Reschedule').click();
  await page.getByRole('radio', { name: /^Tomorrow/ }).click();
  await page.getByRole('radio', { name: /^2 pm/ }).click();
  await submitSheet(page, 'Reschedule', 'Reason', 'Mechanic is unwell');
  await expect(page.getByRole('list', { name: 'Story' })).toContainText(
    /Offered to Ravi Kumar.*Meera Iyer.*taken back.*Back on the board.*Rescheduled a booking.*Tomorrow, 2:00\spm/,
  );

  await page.goBack();
  await expect(page.getByText('Nothing needs you')).toBeVisible();

  await tab(page, 'Money').click();
  await button(page, 'Export invoices').click();
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a closed day leads to its bookings', async ({ world, open }) => {
  const { admin, booking } = await world.make.job();
  const page = await open(admin, 'admin/slots', PHONE);
  await button(page, 'Close a day').click();
  await page.getByLabel('Date').fill('2030-01-09');
  await submitSheet(page, 'Save', 'Reason', 'Floods');
  await expect(button(page, new RegExp(booking.reference))).toBeVisible();
});

test('an admin with no city opens on the first one that is served, and keeps it', async ({ world, open }) => {
  const { owner } = await world.make.job({ status: 'requested' });
  const admin = await world.make.admin({ cityId: null });
  const page = await open(admin, '', PHONE);
  await expect(page.getByRole('button', { name: /General check/ })).toBeVisible();
  await expect.poll(async () => (await admin.get('/me')).cityId).toBe(owner.cityId);
});
