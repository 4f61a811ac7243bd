import { expect, test } from './support/index.js';

test('the app comes compressed, and a role’s screens are fetched ahead for that role only', async ({ world, open }) => {
  const page = await open(await world.make.owner());
  const scripts = [];
  page.on('response', (response) => response.request().resourceType() === 'script' && scripts.push(response));
  await Promise.all([page.waitForResponse(/JobReportScreen/), page.reload()]);

  expect(new Set(scripts.map((script) => script.headers()['content-encoding']))).toEqual(new Set(['br']));
  expect(scripts.map((script) => script.url()).join()).not.toMatch(/DispatchBoard|JobQueue|Leaflet/);
});

test('a service opens from the list, before its own answer comes', async ({ world, open }) => {
  await world.make.defaultService();
  const page = await open(await world.make.owner(), 'services');
  await page.route(`${world.url}/services/*`, () => {});
  await page.getByRole('button', { name: 'General check' }).click();
  await expect(page.getByRole('button', { name: /^Book.*₹1,500/ })).toBeVisible();
});
