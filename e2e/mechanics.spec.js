import { MINUTE } from '@doorstep/core/city-time';
import { plainPicture } from '../server/test/pictures.js';
import { expect, shots, test } from './support/index.js';

const NEARBY = { geolocation: { latitude: 12.97163, longitude: 77.59456 }, permissions: ['geolocation'] };
const PDF = { name: 'id.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4\n%%EOF\n') };

const button = (page, name) => page.getByRole('button', { name, exact: true });
const picture = async () => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await plainPicture() });

async function attach(page, name, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  const answered = page.waitForResponse(/\/uploads$/);
  await (await chooser).setFiles(file);
  await answered;
  await expect(button(page, name)).toBeEnabled();
}

test('from a rejected application, through duty and three offers, to the customer’s door', async ({ world, open }) => {
  const user = await world.make.user({ name: 'Sunil Gowda' });
  const page = await open(user, 'mechanic-application', NEARBY);

  await test.step('apply', async () => {
    await page.getByRole('checkbox', { name: 'Periodic service' }).click();
    await shots(page, 'application-form', { height: 1300 });
    await attach(page, 'Photo: Camera', { ...(await picture()), buffer: Buffer.from('not a picture') });
    await expect(page.getByText('Use a JPEG, PNG or WebP picture, or a PDF.')).toBeVisible();
    await attach(page, 'Photo: Camera', await picture());
    await attach(page, 'Identity document: PDF', PDF);
    await button(page, 'Send for verification').click();
    await expect(page.getByText('Check: Driving licence')).toBeVisible();
    await shots(page, 'application-missing');
    await attach(page, 'Driving licence: Gallery', await picture());
    await button(page, 'Send for verification').click();
    await expect(page.getByText('We are checking your documents')).toBeVisible();
  });

  const desk = await open(await world.make.defaultAdmin(), 'admin/mechanics');
  await test.step('reject', async () => {
    await expect(desk.getByRole('button', { name: /Sunil Gowda/ })).toBeVisible();
    await shots(desk, 'mechanics-list');
    await desk.getByRole('button', { name: /Sunil Gowda/ }).click();
    const download = desk.waitForEvent('download');
    await button(desk, 'Identity document: Open the PDF').click();
    await download;
    await shots(desk, 'verification');
    await button(desk, 'Enlarge Driving licence').click();
    await button(desk, 'Zoom in').click();
    await shots(desk, 'viewer');
    await button(desk, 'Close').click();
    await button(desk, 'Reject').click();
    await desk.getByLabel('Reason').fill('The licence is blurred');
    await button(desk.getByRole('dialog'), 'Reject').click();
    await expect(desk.getByRole('dialog')).toBeHidden();
  });

  await test.step('resubmit and approve', async () => {
    await page.reload();
    await expect(page.getByText('The licence is blurred')).toBeVisible();
    await shots(page, 'application-rejected');
    await button(page, 'Send new documents').click();
    await attach(page, 'Driving licence: Gallery', await picture());
    await button(page, 'Send for verification').click();
    await expect(page.getByText('We are checking your documents')).toBeVisible();

    await desk.reload();
    await button(desk, 'Approve').click();
    await desk.getByLabel('Licence valid until').fill('2034-03-31');
    await button(desk.getByRole('dialog'), 'Approve').click();
    await expect(desk.getByText('31 Mar 2034')).toBeVisible();
  });

  await test.step('go on duty, sharing only a coarse position', async () => {
    await page.reload();
    await expect(page.getByText('You are a verified mechanic')).toBeVisible();
    await page.goto('availability');
    await expect(page.getByText('You are off duty')).toBeVisible();
    await shots(page, 'availability-off');
    const report = page.waitForRequest(/\/mechanic\/position$/);
    await page.getByRole('switch', { name: 'On duty' }).click();
    expect((await report).postDataJSON()).toEqual({ lat: 12.97, lng: 77.59 });
    await expect(page.getByText(/^Location sent/)).toBeVisible();
    await shots(page, 'availability-on');
  });

  const booking = await world.make.booking(await world.make.owner());
  const offer = page.getByRole('group', { name: 'New offer' });
  async function offerJob({ isRuledOut }) {
    await desk.goto('');
    await desk.getByRole('button', { name: booking.service.name }).first().click();
    await button(desk, 'Offer to Sunil Gowda').click();
    if (isRuledOut) await button(desk, 'Go ahead anyway').click();
    await expect(desk.getByRole('dialog')).toBeHidden();
    await page.goto('');
    await expect(offer).toBeVisible();
  }

  await test.step('decline one offer, miss another, accept the third and arrive', async () => {
    await offerJob({ isRuledOut: false });
    await button(offer, 'Decline').click();
    await expect(offer).toBeHidden();

    await offerJob({ isRuledOut: true });
    world.clock.advance(2 * MINUTE);
    await world.runTasks();
    await expect(offer).toBeHidden();

    await offerJob({ isRuledOut: true });
    await button(offer, 'Accept').click();
    await page.getByRole('button', { name: booking.service.name }).click();
    const fix = page.waitForResponse(/\/location$/);
    await button(page, 'Set off').click();
    expect((await fix).request().postDataJSON()).toMatchObject({ lat: 12.97163, lng: 77.59456 });
    await button(page, 'I have arrived').click();
    await expect(button(page, 'Start work')).toBeVisible();
  });
});

test('duty explains location before the browser asks, and says what to do when it is refused', async ({
  world,
  open,
}) => {
  const mechanic = await world.make.mechanic({ onDuty: false });
  const page = await open(mechanic, 'availability');
  await page.getByRole('switch', { name: 'On duty' }).click();
  await expect(page.getByText(/even when the app is closed or not in use/)).toBeVisible();
  await shots(page, 'duty-explained');
  await page.context().grantPermissions([]);
  await button(page, 'Continue').click();
  await expect(page.getByText('Location is turned off for Doorstep')).toBeVisible();
  expect((await mechanic.get('/mechanic/profile')).onDuty).toBe(false);

  const { booking } = await world.make.job({ mechanic, status: 'en_route' });
  await page.goto(`jobs/${booking.id}`);
  await expect(page.getByRole('main').getByText('The owner can’t see where you are')).toBeVisible();
});
