import { readFile } from 'node:fs/promises';
import { loadSampleCatalogue } from '../server/src/features/catalogue/sample-catalogue.js';
import { expect, shots, test } from './support/index.js';

const button = (page, name) => page.getByRole('button', { name });
const section = (page, name) => page.getByRole('radio', { name }).click();
const save = (page) => page.getByRole('button', { name: 'Save', exact: true }).click();

async function chooseFile(page, name, text) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose (a|another) file/).click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}

test('an admin starts from the samples, edits a service and a part, and sees the history', async ({ world, open }) => {
  const owner = await world.make.owner();
  const page = await open(await world.make.admin(), 'admin/catalogue');
  await button(page, 'Load the sample catalogue').click();
  await button(page, /^Oil change.*Hidden/).waitFor();
  expect((await owner.get('/services')).items).toEqual([]);
  await page.getByRole('switch', { name: 'Show Oil change to customers' }).click();
  await expect(button(page, /^Oil change.*Hidden/)).toHaveCount(0);
  await shots(page, 'admin-services');

  await button(page, /^Oil change/).click();
  await page.getByLabel('Hatchback price').fill('9,99');
  await save(page);
  await expect(page.getByText('Enter an amount in rupees')).toBeVisible();
  await page.getByLabel('Hatchback price').fill('Rs. 549/-');
  await page.getByLabel('Luxury price').fill('');
  await button(page, 'Add a usual part').click();
  await page.getByLabel('Search parts').fill('washer');
  await button(page, 'Washer fluid').click();
  await page.getByLabel('Quantity of Washer fluid for Hatchback').fill('0.5');
  await shots(page, 'admin-service-editor', { height: 2200 });
  await save(page);
  await expect(button(page, /^Oil change.*₹549/)).toBeVisible();

  await section(page, 'Parts');
  await page.getByLabel('Search parts').fill('washer');
  await button(page, 'Washer fluid').click();
  await page.getByLabel('Hatchback price').fill('150');
  await shots(page, 'admin-part');
  await save(page);
  await expect(button(page, /Washer fluid.*₹150/)).toBeVisible();

  await section(page, 'History');
  await expect(page.getByText('₹499 → ₹549')).toBeVisible();
  await expect(page.getByText('₹1,799 → Not offered')).toBeVisible();
  await expect(page.getByText('Meera Iyer, in the editor')).toHaveCount(3);
  await shots(page, 'admin-history');
  const [{ id }] = (await owner.get('/services')).items;
  const quote = await owner.post('/quotes', { carId: owner.car.id, serviceId: id, mode: 'doorstep' });
  expect([quote.labour, quote.estimatedParts.at(-1).price]).toEqual([549_00, 75_00]);
});

test('prices export, and import after a preview', async ({ world, open }) => {
  await loadSampleCatalogue(world.ctx(), { active: true });
  const page = await open(await world.make.admin(), 'admin/catalogue');
  const download = page.waitForEvent('download');
  await button(page, 'Export').click();
  const exported = await readFile(await (await download).path(), 'utf8');

  await button(page, 'Import').click();
  await chooseFile(page, 'prices.csv', exported);
  await expect(page.getByText('No price would change')).toBeVisible();
  await chooseFile(page, 'bad.csv', 'Service;Hatch\nOil change;599\nJump start;9,99');
  await expect(page.getByText('Row 3, Hatch: “9,99” isn’t a clear price')).toBeVisible();
  await shots(page, 'admin-import-refused');

  const edited = 'New rates\n\nSERVICE;suv;Hatch;Category\nOil change;"₹8,999";Rs. 599/-\nCeramic coat;9999;;Washing';
  await chooseFile(page, 'april.csv', edited);
  await expect(page.getByText('₹799 → ₹8,999')).toBeVisible();
  await expect(page.getByText('Large change')).toHaveCount(1);
  await shots(page, 'admin-import');
  await button(page, 'Apply 3 changes').click();
  await expect(button(page, /^Oil change.*₹599.*₹8,999/)).toBeVisible();
});

test('an admin lists an owner’s unlisted car as a model, and corrects it', async ({ world, open }) => {
  const owner = await world.make.user();
  const details = { fuel: 'diesel', year: 1999, regNo: 'MH12AB1', odometerKm: 1, carClass: 'hatch' };
  const car = await owner.post('/cars', { make: 'Tata', model: 'Estate', ...details });
  const page = await open(await world.make.admin(), 'admin/catalogue');
  await section(page, 'Cars to review · 1');
  await shots(page, 'admin-unlisted');
  await button(page, 'Add as a model').click();
  await page.getByRole('radio', { name: 'SUV' }).click();
  await save(page);
  await expect(page.getByText('No cars to review')).toBeVisible();
  expect(await owner.get(`/cars/${car.id}`)).toMatchObject({ carClass: 'suv', needsReview: false });

  await section(page, 'Car models');
  await page.getByLabel('Search make or model').fill('tata estate');
  await button(page, /Tata Estate.*SUV/).click();
  await page.getByRole('radio', { name: 'Sedan' }).click();
  await save(page);
  await expect(button(page, /Tata Estate.*Sedan/)).toBeVisible();
  expect((await owner.get(`/cars/${car.id}`)).carClass).toBe('sedan');
});
