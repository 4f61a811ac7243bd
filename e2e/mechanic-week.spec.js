import { plainPicture } from '../server/test/pictures.js';
import { stockBrakes } from '../server/test/price-book.js';
import { expectAccessible } from './support/accessibility.js';
import { expect, test } from './support/index.js';

const SMALL_PHONE = {
  viewport: { width: 360, height: 640 },
  geolocation: { latitude: 12.97163, longitude: 77.59456 },
  permissions: ['geolocation'],
};

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const group = (scope, name) => scope.getByRole('group', { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const isStored = (page, text) => page.waitForFunction((text) => JSON.stringify(localStorage).includes(text), text);

/** The server gets the next write to `url`, and its answer is lost on the way back. */
const loseNextAnswer = (page, url) => page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });

test('an application outlasts a restart', async ({ world, open }) => {
  const page = await open(await world.make.user(), 'mechanic-application', SMALL_PHONE);
  const photo = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await plainPicture() };
  const pdf = { name: 'id.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4\n%%EOF\n') };
  async function attach(source, file, result) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, source).click();
    await (await chooser).setFiles(file);
    await expect(button(page, result)).toBeVisible();
  }

  await page.getByRole('checkbox', { name: 'Brakes' }).click();
  await attach('Photo: Camera', photo, 'Enlarge Photo');
  await attach('Identity document: PDF', pdf, 'Identity document: Open the PDF');
  await isStored(page, pdf.mimeType);
  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'Brakes' })).toBeChecked();
  await expect(button(page, 'Identity document: Open the PDF')).toBeVisible();
  await attach('Driving licence: Camera', photo, 'Enlarge Driving licence');
  await expectAccessible(page, 'the application');
  await button(page, 'Send for verification').click();
  await expect(shown(page, 'We are checking your documents')).toBeVisible();
});

test('a job runs from offer to cash on a small phone whose signal keeps dropping', async ({ world, open }) => {
  const { admin, service } = await stockBrakes(world, { serviceName: 'Brake service' });
  const [owner, mechanic] = [await world.make.owner(), await world.make.mechanic({ onDuty: false })];
  const { id, handoverCode } = await world.make.booking(owner, { serviceId: service.id });
  const page = await open(mechanic, 'availability', SMALL_PHONE);
  const itemsNow = async () => (await owner.get(`/bookings/${id}`)).items;

  await test.step('an offer shows where the mechanic went on duty', async () => {
    await page.getByRole('switch', { name: 'On duty' }).click();
    await expect(shown(page, /^Location sent/)).toBeVisible();
    await admin.post(`/admin/bookings/${id}/offer`, { mechanicId: mechanic.id });
    const reminder = page.getByRole('button', { name: /^New offer: Brake service/ });
    await expect(reminder).toBeVisible();
    await expectAccessible(page, 'Availability');
    await reminder.click();
    await expect(button(page, 'Accept')).toBeVisible();
    await expectAccessible(page, 'an offer');
    await button(page, 'Accept').click();
    await page.getByRole('button', { name: /Set off at.*Brake service/ }).click();
  });

  await test.step('a step whose answer is lost is taken once', async () => {
    await loseNextAnswer(page, /\/status$/);
    await button(page, 'Set off').click();
    await button(page, 'I have arrived').click();
    await button(page, 'Start work').click();
    await page.getByLabel('Handover code').fill(handoverCode);
    await page.getByLabel('Odometer').fill('45000');
    await expectAccessible(page, 'the handover');
    await button(page, 'Take the car').click();
  });

  await test.step('a proposal whose answer is lost is not left as a draft, to be sent twice', async () => {
    await button(group(page, 'Brake pad'), 'Needed: ask the owner').click();
    await button(group(page, 'Brake fluid'), 'Needed: ask the owner').click();
    await button(page, 'Add a part or extra work').click();
    await page.getByRole('button', { name: /Brake disc/ }).click();
    await expectAccessible(page, 'a proposal');
    await page.getByLabel('Why does the car need it?').fill('Scored');
    await isStored(page, 'Scored');
    await loseNextAnswer(page, /\/items$/);
    await button(page, 'Send to the owner').click();
    await expect(page.getByRole('alert')).toBeVisible();
    await page.reload();
    await expect(group(page, 'Brake disc')).toBeVisible();
    await expect(button(page, 'Add a part or extra work')).toBeVisible();
  });

  await test.step('the bill holds what was approved and fitted', async () => {
    for (const item of await itemsNow()) {
      await owner.patch(`/items/${item.id}`, { approval: 'approved', version: item.version });
    }
    await expect(group(page, 'Total ₹5,350')).toBeVisible();
    await button(group(page, 'Brake disc'), 'Mark as not fitted').click();
    await button(page, 'Take it off the bill').click();
    await expect(group(page, 'Total ₹2,750')).toBeVisible();
    await expectAccessible(page, 'the work');
    await button(page, 'Complete').click();
    await button(page, 'Finish and bill').click();
    await expect(button(page, 'Cash received')).toBeInViewport();
    await button(page, 'Cash received').click();
    await button(page, 'Record payment').click();
    await expect(shown(page, '₹2,750 recorded')).toBeVisible();
    await button(page, 'Back to my jobs').click();
    await expect(shown(page, '₹2,750 taken, to be confirmed')).toBeVisible();
  });
});

test('Jobs says what keeps offers away, and leads straight to the remedy', async ({ world, open }) => {
  const admin = await world.make.defaultAdmin();
  const mechanic = await world.make.mechanic({ onDuty: false });
  const page = await open(mechanic, 'jobs', SMALL_PHONE);
  await button(page, 'Go on duty').click();
  await expect(button(page, 'See past jobs')).toBeVisible();
  expect((await mechanic.get('/mechanic/profile')).onDuty).toBe(true);

  await admin.post(`/admin/mechanics/${mechanic.id}/decision`, { verified: 'rejected', reason: 'The ID is cut off' });
  await page.reload();
  await expect(shown(page, 'The ID is cut off')).toBeVisible();
  await expect(button(page, 'Go on duty')).toBeHidden();
  await button(page, 'Send new documents').click();
  await expect(button(page, 'Photo: Camera')).toBeInViewport();
});

test('a mechanic who takes over a started job is given its address', async ({ world, open }) => {
  const { admin, booking } = await world.make.job({ status: 'in_progress' });
  const relief = await world.make.mechanic({ name: 'Imran Khan' });
  await admin.post(`/admin/bookings/${booking.id}/pass`, { mechanicId: relief.id, reason: 'Unwell', overrule: true });
  const page = await open(relief, `jobs/${booking.id}`, SMALL_PHONE);
  await expect(shown(page, '12, 4th Cross, Indiranagar')).toBeInViewport();
  await expect(button(page, 'Navigate')).toBeInViewport();
});
