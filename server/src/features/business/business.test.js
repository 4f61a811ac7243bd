import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused } from '../../../test/caller.js';
import { describeOnBoth } from '../../../test/world.js';

const DETAILS = { name: 'Sample Motors', address: '1 Sample Road, Pune', supportPhone: '98765 43210' };

describeOnBoth('setting up a business', (world) => {
  it('ticks each step of the checklist as it is done', async () => {
    const city = await world.make.defaultCity();
    await world.db.updateTable('cities').set({ active: false }).execute();
    const admin = await world.make.defaultAdmin();
    const left = async () =>
      (await admin.get('/admin/setup')).steps.filter(({ done }) => !done).map(({ name }) => name);
    await world.make.service({ active: false });
    await world.make.mechanic({ verified: 'pending' });
    assert.deepEqual(await left(), ['business', 'city', 'prices', 'mechanic']);

    await admin.put('/admin/business', DETAILS);
    await admin.patch(`/admin/cities/${city.id}`, { active: true });
    assert.deepEqual(await left(), ['prices', 'mechanic']);

    await world.make.service();
    await world.make.mechanic();
    assert.deepEqual(await left(), []);
  });

  it('reads details as people type them, and offers online payment only with a UPI id', async () => {
    const admin = await world.make.defaultAdmin();
    const typed = {
      supportPhone: '(020) 2567-1234',
      gstin: ' 27aapfu 0939f1zv',
      upiId: 'sample@bank ',
      supportEmail: '',
    };
    assert.deepEqual(await admin.put('/admin/business', { ...DETAILS, ...typed }), {
      ...DETAILS,
      supportPhone: '+912025671234',
      gstin: '27AAPFU0939F1ZV',
      upiId: 'sample@bank',
      supportEmail: null,
    });
    assert.equal((await world.stranger.get('/config')).onlinePayments, true);

    await admin.put('/admin/business', { ...DETAILS, supportPhone: '1800 123 4567' });
    const { onlinePayments, support } = await world.stranger.get('/config');
    assert.deepEqual([onlinePayments, support.phone], [false, '18001234567']);
  });

  it('names the field at fault', async () => {
    const admin = await world.make.defaultAdmin();
    const faults = [
      ['gstin', '27AAPFU0939F1ZX', 'gstin_invalid'],
      ['upiId', 'sample@bank&am=1', 'upi_id_invalid'],
      ['supportEmail', 'help at example', 'email_invalid'],
      ['supportPhone', '2567 1234', 'company_phone_invalid'],
      ['name', '  ', 'required'],
    ];
    for (const [field, value, code] of faults) {
      await assertRefused(admin.try.put('/admin/business', { ...DETAILS, [field]: value }), 422, code, field);
    }
  });
});
