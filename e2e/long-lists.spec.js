import { loadSampleCatalogue } from '../server/src/features/catalogue/sample-catalogue.js';
import { joinWaitlist } from '../server/src/features/cities/waitlist.js';
import { expect, test } from './support/index.js';

async function scrollDown(page, { from, to }) {
  await page.getByText(from).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText(to)).toBeInViewport({ timeout: 250 });
  }).toPass({ intervals: [0] });
}

test('the audit log and the admins fetch their next pages as they are scrolled', async ({ world, open }) => {
  const admin = await world.make.admin();
  for (let number = 1; number <= 35; number += 1) {
    await admin.post('/admin/admins', { name: `Admin ${number}`, phone: String(9000010000 + number) });
  }
  const page = await open(admin, 'admin/audit');
  await scrollDown(page, { from: /Admin 35\b/, to: /Admin 1\b/ });
  await page.goto('admin/admins');
  await scrollDown(page, { from: 'Admin 35', to: 'Meera Iyer (you)' });
});

test('a city past the first page opens, and the waiting list runs to its end', async ({ world, open }) => {
  for (let number = 101; number <= 165; number += 1) await world.make.city({ name: `Town ${number}`, active: false });
  let user;
  for (let number = 100; number < 210; number += 1) {
    if (number % 10 === 0) user = await world.make.user();
    await joinWaitlist(world.ctx({ user }), `Village ${number}`);
  }
  const page = await open(await world.make.admin(), 'admin/cities');
  await page.getByRole('radio', { name: 'Waiting list · 60+' }).click();
  await scrollDown(page, { from: 'Village 100', to: 'Village 209' });

  await page.reload();
  await scrollDown(page, { from: 'Town 101', to: 'Town 165' });
  await page.getByText('Town 165').click();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Town 165');
});

test('a service takes a usual part from past the price book’s first page', async ({ world, open }) => {
  const admin = await world.make.admin();
  await loadSampleCatalogue(world.ctx({ user: admin }), { active: true });
  const [sample] = (await admin.get('/admin/parts')).items;
  let part;
  for (let number = 10; number < 70; number += 1)
    part = await admin.post('/admin/parts', { ...sample, name: `Zinc washer ${number}` });
  const { id } = await world.make.service();
  const page = await open(admin, `admin/service?serviceId=${id}`);
  for (const name of ['Add a usual part', 'Show more', part.name, 'Save']) {
    await page.getByRole('button', { name }).click();
  }
  await expect.poll(async () => (await admin.get(`/admin/services/${id}`)).parts[0]?.partId).toBe(part.id);
});
