import { MINUTE } from '@doorstep/core/city-time';
import { townIn } from '../server/test/town.js';
import { expect, shots, test } from './support/index.js';

const button = (page, name) => page.getByRole('button', { name });
const boardOf = (town) => `admin/dispatch?cityId=${town.city.id}`;

test('an admin offers a job in two taps, overrules a reason, and reassigns a flagged job', async ({ world, open }) => {
  const town = await townIn(world);
  const ravi = await town.mechanic({ name: 'Ravi Kumar', km: 2 });
  const imran = await town.mechanic({ name: 'Imran Shaikh', km: 6 });
  await town.mechanic({ name: 'Deepa Menon', skills: ['washing'] });
  const booking = await town.booking({ timing: 'instant' });
  const board = await open(town.admin, boardOf(town));
  const job = button(board, 'General check');

  await expect(job).toContainText('Best: Ravi Kumar (2.7 km, free, no jobs yet today)');
  await job.click();
  await expect(board.getByText('Doesn’t do this kind of work')).toBeVisible();
  await button(board, 'Offer to Deepa Menon').click();
  await button(board, 'Go ahead anyway').click();
  await expect(job).toContainText('Offered to Deepa Menon');

  await job.click();
  await button(board, 'Offer to Ravi Kumar').click();
  await expect(job).toContainText('Offered to Ravi Kumar');
  await expect(job).toContainText(/[12]:\d\d/);
  await shots(board, 'dispatch-board');

  await ravi.post(`/jobs/${booking.id}/accept`);
  await town.suspend(ravi);
  await board.getByRole('tab', { name: 'Attention 1' }).click();
  await button(board, 'Mechanic can’t work').click();
  await button(board, 'Reassign to Imran Shaikh').click();
  await expect(board.getByRole('heading', { name: 'Nothing needs you' })).toBeVisible();
  expect((await town.read(booking)).steps.at(-1)).toMatchObject({ name: 'requested', reason: 'Unavailable' });
  expect((await imran.get('/jobs')).items[0].offer).not.toBeNull();
});

test('an admin passes a started job on from the map, and turns auto-dispatch on', async ({ world, open }) => {
  const town = await townIn(world);
  const job = await town.job({ status: 'in_progress', km: 8 });
  const imran = await town.mechanic({ name: 'Imran Shaikh', km: -4 });
  const board = await open(town.admin, boardOf(town));

  await board.getByRole('tab', { name: 'On duty 2' }).click();
  await board.getByRole('img', { name: 'Ravi Kumar · On a job' }).click();
  await button(board, 'General check').click();
  await button(board, 'Pass to Imran Shaikh').click();
  await button(board, 'Pass on').click();
  await expect(button(board, 'Imran Shaikh, On a job, 1 job')).toBeVisible();
  expect(await town.read(job)).toMatchObject({ status: 'in_progress', mechanicId: imran.id });

  await button(board, 'change city or auto-dispatch').click();
  await board.getByRole('switch', { name: 'Auto-dispatch' }).click();
  await button(board, 'Close').click();
  await expect(board.getByText('Auto-dispatch is on')).toBeVisible();
});

test('a mechanic accepts an offer and gives the job back, and its owner is offered a way out', async ({
  world,
  open,
}) => {
  const town = await townIn(world, { autoDispatch: true });
  const mechanic = await town.mechanic({ km: 2 });
  const booking = await town.booking({ timing: 'instant' });
  const phone = await open(mechanic);

  const offer = phone.getByRole('group', { name: 'New offer' });
  await expect(offer).toContainText('about 2.7 km away');
  await expect(offer).not.toContainText('4th Cross');
  await button(offer, 'Accept').click();
  await expect(button(phone, 'General check')).toContainText('4th Cross');

  await button(phone, 'General check').click();
  await button(phone, 'Give this job back').click();
  await phone.getByRole('textbox', { name: 'Reason' }).fill('Flat tyre');
  await button(phone, 'Give it back').click();
  await expect(phone.getByRole('heading', { name: 'No jobs right now' })).toBeVisible();

  world.clock.advance(15 * MINUTE);
  const owner = await open(booking.owner, `bookings/${booking.id}`);
  await expect(button(owner, 'Cancel for free')).toBeVisible();
  await shots(owner, 'long-wait');
  await button(owner, 'Pick a slot').click();
  await expect(owner).toHaveURL(/reschedule/);
});
