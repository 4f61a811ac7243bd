import { statusPath } from '@doorstep/core/booking-status';
import { CAR_CLASSES, FUELS } from '@doorstep/core/cars';
import { CATEGORIES } from '@doorstep/core/categories';
import { DAY } from '@doorstep/core/city-time';
import { createUser } from '../src/features/accounts/users.js';
import { createCity, evenWeek } from '../src/features/cities/cities.js';
import { postReward } from '../src/features/rewards/ledger.js';
import { insertRow, updateRow } from '../src/platform/database/rows.js';
import { openSession } from '../src/platform/sessions.js';
import { callerFor } from './caller.js';

export const CENTER = { lat: 12.9716, lng: 77.5946 };

let made = 0;
const serial = (digits) =>
  String((made += 1))
    .padStart(digits, '0')
    .slice(-digits);

/** Sample rows for tests. People come back as their user row joined with a caller, so `owner.get('/me')` works. */
export function factoriesFor(app) {
  const ctx = () => app.newContext();
  const defaults = {};
  const make = {
    city: (details) =>
      createCity(ctx(), {
        name: `City ${serial(4)}`,
        active: true,
        center: CENTER,
        radiusKm: 25,
        autoDispatch: false,
        weeklyCapacity: evenWeek(50),
        ...details,
      }),
    defaultCity: () => (defaults.city ??= make.city({ name: 'Bengaluru' })),

    service: (details) =>
      insertRow(ctx(), 'services', {
        category: 'periodic',
        name: `Service ${serial(4)}`,
        nameKey: serial(8),
        durationMin: 90,
        pickupAllowed: true,
        active: true,
        fuels: FUELS,
        prices: Object.fromEntries(CAR_CLASSES.map((carClass, index) => [carClass, 1500_00 + index * 500_00])),
        inclusions: ['Check fluid levels', 'Road test'],
        ...details,
      }),
    defaultService: () => (defaults.service ??= make.service({ name: 'General check' })),

    coupon: (details) =>
      insertRow(ctx(), 'coupons', {
        code: `SAVE${serial(4)}`,
        type: 'percent',
        value: 10,
        maxDiscount: 100_00,
        minOrder: 0,
        perUserLimit: 1,
        active: true,
        validFrom: ctx().now - DAY,
        validTo: ctx().now + 30 * DAY,
        ...details,
      }),

    async user({ rewardBalance = 0, ...details } = {}) {
      const cityId = (await make.defaultCity()).id;
      const user = await createUser(ctx(), { phone: `+9198${serial(8)}`, name: 'Asha Rao', cityId, ...details });
      await postReward(ctx(), { userId: user.id, amount: rewardBalance, reason: 'referral' });
      return { ...user, ...callerFor(app, await openSession(ctx(), user.id)) };
    },

    admin: (details) => make.user({ role: 'admin', name: 'Meera Iyer', ...details }),
    defaultAdmin: () => (defaults.admin ??= make.admin()),

    /** Verified, on duty and just seen at the centre, unless `profile` says otherwise. */
    async mechanic({ name = 'Ravi Kumar', ...profile } = {}) {
      const user = await make.user({ role: 'mechanic', name });
      const { now } = ctx();
      await insertRow(ctx(), 'mechanics', {
        id: user.id,
        cityId: user.cityId,
        verified: 'verified',
        verifiedAt: now,
        skills: CATEGORIES,
        onDuty: true,
        ...CENTER,
        locatedAt: now,
        ...profile,
      });
      return user;
    },

    car(owner, details) {
      const regNo = `KA01AB${serial(4)}`;
      return insertRow(ctx(), 'cars', {
        ownerId: owner.id,
        make: 'Maruti Suzuki',
        model: 'Swift',
        fuel: 'petrol',
        year: 2020,
        carClass: 'hatch',
        regNo,
        regKey: regNo,
        ...details,
      });
    },

    /** A customer with a default `car` (a hatch) and an `address`. */
    async owner({ car: carDetails, address: place, ...details } = {}) {
      const user = await make.user(details);
      const car = await make.car(user, carDetails);
      await updateRow(ctx(), 'users', user.id, { defaultCarId: car.id });
      const address = await user.post('/addresses', {
        label: 'home',
        text: '12, 4th Cross, Indiranagar',
        lat: 12.9784,
        lng: 77.6408,
        ...place,
      });
      return { ...user, car, address };
    },

    /** The body of a POST /bookings, quoted. By default: the first open slot, at the doorstep, paid after. */
    async order(owner, details = {}) {
      const serviceId = details.serviceId ?? (await make.defaultService()).id;
      const order = {
        carId: owner.car.id,
        serviceId,
        addressId: owner.address.id,
        mode: 'doorstep',
        timing: 'slot',
        payMethod: 'after',
        ...details,
      };
      if (order.timing === 'slot' && !order.slotId) {
        const { items } = await owner.get(`/slots?cityId=${owner.cityId}`);
        order.slotId = items.find((slot) => slot.selectable).id;
      }
      return { expectedTotal: (await owner.post('/quotes', order)).total, ...order };
    },

    booking: async (owner, details) => owner.post('/bookings', await make.order(owner, details)),

    /** Books a job and walks it through the API as far as `status`. Gives `{ owner, mechanic, admin, booking }`. */
    async job({ status = 'assigned', owner, mechanic, ...details } = {}) {
      owner ??= await make.owner();
      mechanic ??= await make.mechanic();
      const admin = await make.defaultAdmin();
      const { id, mode, handoverCode } = await make.booking(owner, details);
      const moves = {
        async assigned() {
          await admin.post(`/admin/bookings/${id}/offer`, { mechanicId: mechanic.id, overrule: true });
          await mechanic.post(`/jobs/${id}/accept`);
        },
        async paid() {
          const payment = await mechanic.post('/payments/cash', { bookingId: id, method: 'cash' });
          await owner.post(`/payments/${payment.id}/confirm`);
        },
      };
      const path = statusPath(mode);
      for (const step of path.slice(1, path.indexOf(status) + 1)) {
        await (moves[step]?.() ?? mechanic.patch(`/bookings/${id}/status`, { status: step, handoverCode }));
      }
      return { owner, mechanic, admin, booking: await owner.get(`/bookings/${id}`) };
    },
  };
  return make;
}
