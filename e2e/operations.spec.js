import { evenWeek } from '../server/src/features/cities/cities.js';
import { expect, shots, test } from './support/index.js';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

const WARD = {
  type: 'Feature',
  properties: { name: '<i>Gokulam</i>' },
  geometry: {
    type: 'Polygon',
    coordinates: [
      [
        [76.58, 12.36],
        [76.62, 12.36],
        [76.62, 12.4],
        [76.58, 12.4],
      ],
    ],
  },
};

async function uploadBackdrop(page, text) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Upload GeoJSON').click();
  await (
    await choosing
  ).setFiles({ name: 'wards.geojson', mimeType: 'application/geo+json', buffer: Buffer.from(text) });
}

test('an admin finds a booking by its plate, reads its story and cancels it, on the record', async ({
  world,
  open,
}) => {
  await world.make.job({ status: 'paid' });
  const { admin, owner, booking } = await world.make.job({ status: 'arrived' });
  const page = await open(admin, 'admin/operations');
  await expect(page.getByRole('group', { name: 'Bengaluru' })).toContainText(/₹1,500.*1Active1Done/);
  await shots(page, 'operations', { height: 1100 });

  await button(page, /^Find a booking/).click();
  await expect(button(page, /General check/)).toHaveCount(2);
  await shots(page, 'find-booking');
  await page.getByLabel('Phone, plate or reference').fill(owner.car.regNo.toLowerCase().replace('ab', ' ab '));
  await expect(button(page, /General check/)).toHaveCount(1);
  await button(page, /General check/).click();
  const story = page.getByRole('list', { name: 'Story' });
  await expect(story).toContainText(/Requested.*Offered to Ravi Kumar.*Mechanic assigned.*On the way.*Arrived/);
  await shots(page, 'admin-booking', { height: 1300 });

  await button(page, 'Cancel this booking').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('checkbox', { name: 'The customer did not turn up' }).click();
  await button(sheet, 'Cancel this booking').click();
  await expect(sheet.getByText('This is needed.')).toBeVisible();
  await sheet.getByLabel('Reason').fill('No one at home');
  await button(sheet, 'Cancel this booking').click();
  await expect(story).toContainText(/Cancelled.*No one at home/);
  expect((await owner.get(`/bookings/${booking.id}`)).due).toBe(99_00);

  await page.goto('admin/audit');
  await expect(button(page, /No one at home.*Meera Iyer/)).toContainText(booking.reference);
  await shots(page, 'audit-log');
});

test('an admin sets a slot’s capacity, the weekly template and a closed day', async ({ world, open }) => {
  const admin = await world.make.admin();
  await admin.put(`/admin/cities/${admin.cityId}/week`, { weeklyCapacity: evenWeek(2) });
  await world.make.booking(await world.make.owner());
  const page = await open(admin, 'admin/slots');

  const decrease = button(page, 'Decrease capacity, 10 am – 12 pm');
  await decrease.click();
  await expect(page.getByText('1 of 1 booked')).toBeVisible();
  await expect(decrease).toBeDisabled();

  await button(page, 'Weekly template').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox', { name: 'capacity, 6 pm – 8 pm' }).fill('24');
  await button(sheet, 'Increase capacity, 6 pm – 8 pm').click();
  await button(sheet, 'Use this day for the whole week').click();
  await shots(page, 'weekly-template');
  await button(sheet, 'Save').click();
  await expect(page.getByText('0 of 25 booked')).toBeVisible();

  await page.getByRole('radio', { name: /10 Jan/ }).click();
  await button(page, 'Close a day').click();
  await expect(sheet.getByLabel('Date')).toHaveValue('2030-01-10');
  await sheet.getByLabel('Reason').fill('Festival');
  await button(sheet, 'Save').click();
  await expect(page.getByText('Closed', { exact: true })).toHaveCount(6);
  await shots(page, 'slots', { height: 1100 });
  await button(page, 'Reopen Thu, 10 Jan 2030').click();
  await expect(page.getByText('Closed', { exact: true })).toHaveCount(0);
});

test('an admin opens a city that people asked for, and gives it a backdrop', async ({ world, open }) => {
  const waiting = await world.make.user();
  await waiting.post('/waitlist', { cityName: 'Mysuru' });
  const page = await open(await world.make.admin(), 'admin/cities');
  await page.getByRole('radio', { name: 'Waiting list · 1' }).click();
  await expect(button(page, /Mysuru.*1 waiting/)).toBeVisible();
  await shots(page, 'cities');
  await button(page, /Mysuru.*1 waiting/).click();

  const centre = page.getByLabel('Centre', { exact: true });
  await button(page, 'Save').click();
  await expect(page.getByText('This is needed.')).toBeVisible();
  await page.getByRole('application').click();
  await expect(centre).toHaveValue(/^\d+\.\d+, \d+\.\d+$/);
  await centre.fill('12.2958° N, 76.6394° E');
  await page.getByRole('switch', { name: 'Open for bookings' }).click();
  await button(page, 'Save').click();
  await button(page, 'See your cities').click();
  await button(page, /Mysuru.*20 km.*Open/).click();
  await world.runTasks();
  expect((await waiting.get('/notices')).items[0].text).toContain('We now serve Mysuru');

  await uploadBackdrop(page, '<kml/>');
  await expect(page.getByRole('alert')).toContainText('isn’t GeoJSON');
  await uploadBackdrop(page, JSON.stringify({ type: 'FeatureCollection', features: [WARD] }));
  await expect(page.getByText('<i>Gokulam</i>')).toBeVisible();
  await shots(page, 'city-form', { height: 1100 });
});

test('admins are added and removed, down to the last', async ({ world, open }) => {
  const page = await open(await world.make.admin(), 'admin/admins');
  await button(page, 'Add an admin').click();
  await page.getByLabel('Name', { exact: true }).fill('Kiran Das');
  await page.getByLabel('Mobile number').fill('090000 12345');
  await button(page, 'Save').click();
  await expect(page.getByText('+91 90000 12345')).toBeVisible();
  await shots(page, 'admins');

  await button(page, 'Remove Kiran Das').click();
  await page.getByLabel('Reason').fill('Left the company');
  await button(page.getByRole('dialog'), 'Remove').click();
  await expect(button(page, /^Remove/)).toHaveCount(0);
});
