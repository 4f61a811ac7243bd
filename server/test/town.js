import { CENTER } from './factories.js';

const KM_PER_DEGREE = 111.195;
let towns = 0;

export async function noticeKinds(world, user) {
  const rows = await world.db
    .selectFrom('notices')
    .select('kind')
    .where('userId', '=', user.id)
    .orderBy('id')
    .execute();
  return rows.map(({ kind }) => kind);
}

/** A city far from any other, so that a dispatch test sees only its own mechanics and jobs. `km` is north of centre. */
export async function townIn(world, details) {
  const { make } = world;
  const lng = 80 + (towns += 1);
  const north = (km) => ({ lat: CENTER.lat + km / KM_PER_DEGREE, lng });
  const city = await make.city({ center: north(0), ...details });
  const admin = await make.defaultAdmin();
  const owner = (km = 0) => make.owner({ cityId: city.id, address: north(km) });

  const town = {
    city,
    admin,
    north,
    mechanic: ({ km = 0, ...profile } = {}) => make.mechanic({ cityId: city.id, ...north(km), ...profile }),

    /** `slot` counts the open slots from 0, which is 10:00 today. The booking comes with its `owner`. */
    async booking({ km, slot, ...order } = {}) {
      const booker = await owner(km);
      const slots = slot && (await booker.get(`/slots?cityId=${city.id}`)).items.filter((one) => one.selectable);
      return { ...(await make.booking(booker, { slotId: slots?.[slot].id, ...order })), owner: booker };
    },

    /** A booking that was accepted, with its `owner` and the `worker` who has it. */
    async job({ km, mechanic, ...order } = {}) {
      const job = await make.job({ owner: await owner(km), mechanic: mechanic ?? (await town.mechanic()), ...order });
      return { ...job.booking, owner: job.owner, worker: job.mechanic };
    },

    read: (booking) => admin.get(`/bookings/${booking.id}`),
    offer: (booking, mechanic, more) =>
      admin.try.post(`/admin/bookings/${booking.id}/offer`, { mechanicId: mechanic.id, ...more }),
    suspend: (mechanic) =>
      admin.post(`/admin/mechanics/${mechanic.id}/suspension`, { suspended: true, reason: 'Complaint' }),
    board: async () => (await admin.get(`/admin/dispatch?cityId=${city.id}`)).items,
    overview: () => admin.get(`/admin/dispatch/overview?cityId=${city.id}`),
    attention: async () => (await town.overview()).attention.map(({ kind }) => kind),
  };
  return town;
}
