import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { assertRefused, fileForm } from '../../../test/caller.js';
import { workbook } from '../../../test/workbook.js';
import { describeOnBoth } from '../../../test/world.js';
import { loadSampleCatalogue } from './sample-catalogue.js';

describeOnBoth('importing prices', (world) => {
  let admin;
  const send = (file, query = '') => admin.try.post(`/admin/prices/import${query}`, fileForm(file));
  const exported = async () => String(await admin.get('/admin/prices.csv'));
  const moves = ({ body }) => body.changes.map(({ service, carClass, from, to }) => [service, carClass, from, to]);

  before(async () => {
    await loadSampleCatalogue(world.ctx(), { active: true });
    admin = await world.make.admin();
  });

  it('changes nothing when the export is imported', async () => {
    const prices = { hatch: 0, suv: 1_25_000_50 };
    for (const name of ['=SUM(A1), "x"', "'quoted", 'Oil change']) {
      await admin.post('/admin/services', { category: 'body', name, durationMin: 30, prices });
    }
    const file = await exported();
    assert.ok(file.includes(`"'=SUM(A1), ""x""",Free,,125000.50,`));
    assert.deepEqual(moves(await send(file)), []);
    assert.equal(await exported(), file);
  });

  it('previews without changing, then applies and records each change', async () => {
    const file = workbook({
      Prices: [
        ['Service', 'Hatch', 'Sedan', 'SUV'],
        ['jump START', 379, null, 'NA'],
      ],
    });
    const expected = [
      ['Jump start', 'hatch', 349_00, 379_00],
      ['Jump start', 'suv', 399_00, null],
    ];
    const preview = await send(file, '?dryRun=true');
    assert.deepEqual(moves(preview), expected);
    assert.match(await exported(), /Jump start,349,349,399,699/);

    assert.deepEqual(moves(await send(file, `?expected=${preview.body.digest}`)), expected);
    assert.match(await exported(), /Jump start,379,349,,699/);
    const [latest] = (await admin.get('/admin/prices/history')).items;
    assert.deepEqual([latest.name, latest.via, latest.adminName], ['Jump start', 'import', admin.name]);
  });

  it('applies nothing when a price moved after the preview', async () => {
    const file = 'Service,Hatch\nTyre rotation,400';
    const { body } = await send(file, '?dryRun=true');
    await send('Service,Hatch\nTyre rotation,450');
    await assertRefused(send(file, `?expected=${body.digest}`), 409, 'prices_moved');
    assert.match(await exported(), /Tyre rotation,450/);
  });

  it('keeps both of two simultaneous imports to one service', async () => {
    await Promise.all([send('Service,Hatch\nHorn replacement,111'), send('Service,SUV\nHorn replacement,333')]);
    assert.match(await exported(), /Horn replacement,111,249,333,799/);
  });

  it('adds an unknown service as a hidden draft', async () => {
    const { body } = await send('Category,Service,SUV\nInspections,Flood check,900');
    assert.equal(body.changes[0].isNew, true);
    const [draft] = (await admin.get('/admin/services?q=flood check')).items;
    assert.deepEqual([draft.category, draft.active, draft.prices], ['inspection', false, { suv: 900_00 }]);
  });

  const secondRows = {
    'ac,AC gas refill,ask': 'price_file_unclear_price',
    'ac,ac service,800': 'price_file_service_twice',
    ',Mystery job,800': 'price_file_unknown_service',
    'tyres,AC gas refill,800': 'price_file_which_service',
  };
  for (const [line, code] of Object.entries(secondRows)) {
    it(`applies nothing of a file whose last row is “${line}”`, async () => {
      const before = await exported();
      const { message } = await assertRefused(
        send(`Category,Service,Hatch\nac,AC service,777\n${line}`),
        422,
        code,
        'file',
      );
      assert.match(message, /^Row 3/);
      assert.equal(await exported(), before);
    });
  }

  it('names every bad row at once, in order', async () => {
    const file = 'Service,Hatch\nMystery job,800\nAC service,777\nJump start,ask\nTyre rotation,0';
    const { message, others } = await assertRefused(send(file), 422, 'price_file_unknown_service');
    assert.deepEqual(
      [message, ...others].map((fault) => fault.slice(0, 5)),
      ['Row 2', 'Row 4', 'Row 5'],
    );
  });

  it('leaves a preview out of the audit log', async () => {
    const latest = async () => (await admin.get('/admin/audit')).items[0];
    await send('Service,Hatch,SUV\nTyre rotation,410,510');
    await send('Service,Hatch\nTyre rotation,420', '?dryRun=true');
    const { action, detail } = await latest();
    assert.deepEqual([action, detail.changes], ['prices_imported', 2]);
  });

  it('refuses a file past 5 MB or 20,000 rows', async () => {
    await assertRefused(send(Buffer.alloc(5 * 1024 * 1024 + 1, 'a')), 413, 'file_too_large');
    await assertRefused(send(`Service,SUV\n${'Wash,500\n'.repeat(20_001)}`), 413, 'price_file_too_long');
  });
});
