import { statusPath } from '@doorstep/core/booking-status';
import { audit } from '../server/src/features/integrity/audit.js';
import { CENTER } from '../server/test/factories.js';
import { expect, signIn, test } from './support/index.js';

const AT_CENTER = { permissions: ['geolocation'], geolocation: { latitude: CENTER.lat, longitude: CENTER.lng } };

const button = (page, name) => page.getByRole('button', { name });
const inDialog = (page, name) => page.getByRole('dialog').getByRole('button', { name });
const text = (page, words) => page.getByText(words).filter({ visible: true }).first();

test('a new owner, an admin and a mechanic take one job from sign-in to paid', async ({ world, open }) => {
  test.slow();
  await world.make.defaultService();
  const mechanic = await open(await world.make.mechanic(), '', AT_CENTER);
  const owner = await open(null, '', AT_CENTER);

  await test.step('the owner signs up and adds a car', async () => {
    await signIn(owner, world, { phone: '98450 12345', name: 'Nisha Menon' });
    await button(owner, 'Bengaluru').click();
    await button(owner, 'Add your car').click();
    await owner.getByLabel('Search make or model').fill('creta');
    await button(owner, /^Hyundai Creta/)
      .first()
      .click();
    await owner.getByRole('radio', { name: 'Diesel' }).click();
    await owner.getByLabel('Registration number').fill('KA 01 AB 1234');
    await owner.getByLabel('Year').fill('2021');
    await owner.getByLabel('Odometer').fill('45000');
    await button(owner, 'Save car').click();
  });

  await test.step('the owner books Instant, at the SUV price', async () => {
    await button(owner, /^Periodic service.*₹2,500/).click();
    await button(owner, 'General check').click();
    await button(owner, 'Book for ₹2,500').click();
    await button(owner, 'Add address').click();
    await button(owner, 'Use my location').click();
    await expect(text(owner, 'Drag the pin')).toBeVisible();
    await owner.getByLabel('Full address').fill('B-402, Palm Grove, Domlur');
    await button(owner, 'Save address').click();
    await expect(owner.getByRole('radio', { name: 'Instant' })).toBeChecked();
    await button(owner, 'Continue').click();
    await button(owner, 'Confirm booking · ₹2,500').click();
    await button(owner, 'Track booking').click();
  });

  await test.step('the admin offers it, and the mechanic accepts', async () => {
    const admin = await open(await world.make.admin());
    await button(admin, 'General check').click();
    await button(admin, 'Offer to Ravi Kumar').click();
    await button(mechanic, 'Accept').click();
    await expect(button(mechanic, 'Accept')).toBeHidden();
    await button(mechanic, 'General check').click();
    await expect(text(mechanic, 'B-402, Palm Grove, Domlur')).toBeVisible();
  });

  await test.step('the mechanic takes the car with the code on the owner’s screen', async () => {
    await button(mechanic, 'Set off').click();
    await button(mechanic, 'I have arrived').click();
    await expect(owner.getByRole('heading', { name: 'Ravi Kumar is here' })).toBeVisible();
    const spoken = await owner.getByRole('img', { name: 'Handover code' }).getAttribute('aria-label');
    await button(mechanic, 'Start work').click();
    await mechanic.getByRole('textbox', { name: 'Handover code' }).fill(spoken.replace(/\D/g, ''));
    await mechanic.getByRole('textbox', { name: 'Odometer' }).fill('45012');
    await inDialog(mechanic, /Take the car|Start work/).click();
  });

  await test.step('the mechanic completes it and records the cash, and the owner confirms', async () => {
    await button(mechanic, 'Complete').click();
    await button(mechanic, 'Finish and bill').click();
    await button(mechanic, /cash/i).click();
    await inDialog(mechanic, 'Record').click();
    await button(owner, /^(Pay|Confirm).*(₹2,500|payment)/).click();
    await button(owner, 'Yes, I paid ₹2,500').click();
    await expect(text(owner, /^Paid in full$/)).toBeVisible();
  });

  const { steps } = await world.db.selectFrom('bookings').select('steps').executeTakeFirstOrThrow();
  expect(steps.map(({ name }) => name)).toEqual(statusPath('doorstep'));
  expect(await audit(world.ctx())).toEqual([]);
});
