// A small company with something in nearly every table, for the tests that cover all routes or all data.
import { saveBusiness } from '../src/features/business/business.js';
import { loadSampleCatalogue } from '../src/features/catalogue/sample-catalogue.js';
import { uploadAs } from './pictures.js';

/** An owner and a mechanic, with a job in each main state. `ids` holds what is theirs alone, by kind. */
async function household({ make }) {
  const owner = await make.owner({ rewardBalance: 400_00 });
  const mechanic = await make.mechanic();
  const job = async (status, details) => (await make.job({ owner, mechanic, status, ...details })).booking;

  const paid = await job('paid', { couponCode: (await make.coupon()).code, useRewards: true });
  const unpaid = await job('completed');
  const cash = await mechanic.post('/payments/cash', { bookingId: unpaid.id, method: 'cash' });
  const working = await job('in_progress', { mode: 'pickup' });
  const photoId = await uploadAs(mechanic);
  const part = { kind: 'part', name: 'ब्रेक पैड', price: 800_00, photoIds: [photoId] };
  const item = await mechanic.post(`/bookings/${working.id}/items`, part);
  const waiting = await make.booking(owner, { payMethod: 'online' });
  const online = await owner.post('/payments', { bookingId: waiting.id });
  const admin = await make.defaultAdmin();
  await admin.post(`/admin/bookings/${paid.id}/refund`, { amount: 100_00, reason: 'Arrived late' });
  await admin.post(`/admin/bookings/${waiting.id}/offer`, { mechanicId: mechanic.id, overrule: true });
  await owner.post(`/bookings/${paid.id}/reports`, { topic: 'other', text: 'A rattle from the bonnet' });
  await owner.post(`/cars/${owner.car.id}/odometer`, { km: 45_000 });
  const [reading] = (await owner.get(`/cars/${owner.car.id}/odometer`)).items;

  const bookings = [working, waiting, unpaid, paid].map(({ id }) => id);
  const ids = {
    booking: bookings,
    car: [owner.car.id],
    address: [owner.address.id],
    reading: [reading.id],
    item: [item.id],
    payment: [cash.id, online.id],
    upload: [await uploadAs(owner), photoId],
    mechanic: [mechanic.id],
  };
  return { customer: owner, mechanic, ids };
}

const idsIn = async (query) => (await query.select('id').orderBy('id').limit(3).execute()).map(({ id }) => id);

/** Two households that know nothing of each other, an admin, and in `shared` the ids that are no one's. */
export async function setScene(world) {
  const { make, db } = world;
  await saveBusiness(world.ctx(), {
    name: 'Sample Motors',
    address: '1 Sample Road, Bengaluru',
    gstin: '27AAPFU0939F1ZV',
    upiId: 'sample@bank',
  });
  await loadSampleCatalogue(world.ctx(), { active: true });
  const households = [await household(world), await household(world)];
  for (const { ids } of households) {
    ids.invoice = await idsIn(db.selectFrom('invoices').where('bookingId', 'in', ids.booking));
  }

  const city = await make.defaultCity();
  const applicant = await make.user({ name: 'ಸುರೇಶ್', referredBy: households[0].customer.id });
  const [photoId, idDocumentId, licenceId] = await Promise.all([1, 2, 3].map(() => uploadAs(applicant)));
  await applicant.post('/mechanic/application', { cityId: city.id, photoId, idDocumentId, licenceId });
  households[1].ids.upload.push(idDocumentId, licenceId);

  const admin = await make.defaultAdmin();
  const { items: slots } = await admin.get(`/slots?cityId=${city.id}`);
  const shared = {
    city: [city.id],
    slot: [slots.at(-1).id],
    service: [(await make.defaultService()).id],
    user: [applicant.id, households[0].mechanic.id, admin.id],
    part: await idsIn(db.selectFrom('parts')),
    coupon: await idsIn(db.selectFrom('coupons')),
    refund: await idsIn(db.selectFrom('refunds')),
    request: await idsIn(db.selectFrom('supportRequests')),
  };
  return { admin, households, shared };
}
