import { FUELS } from '@doorstep/core/cars';
import { readableCode } from '../src/platform/ids.js';

/** A few parts at made-up hatch prices, and a brake service whose estimate is the `pads` and a litre of `fluid`. */
export async function stockBrakes(world, { serviceName = `Brake service ${readableCode(4)}` } = {}) {
  const admin = await world.make.defaultAdmin();
  const part = (name, hatch, details) =>
    admin.post('/admin/parts', {
      name,
      category: 'brakes',
      brand: 'Bosch',
      grade: 'aftermarket',
      unit: 'set',
      warrantyMonths: 6,
      taxCode: '8708',
      taxRate: 18,
      fuels: FUELS,
      active: true,
      prices: { hatch },
      ...details,
    });
  const pads = await part('Brake pad', 800_00);
  const oemPads = await part('Brake pad', 1400_00, { brand: 'Maker’s own', grade: 'oem', warrantyMonths: 12 });
  const fluid = await part('Brake fluid', 450_00, { brand: 'Castrol', unit: 'litre', warrantyMonths: 0 });
  const disc = await part('Brake disc', 2600_00, { unit: 'pair', warrantyMonths: 12 });
  const service = await admin.post('/admin/services', {
    category: 'brakes',
    name: serviceName,
    durationMin: 90,
    pickupAllowed: true,
    prices: { hatch: 1500_00 },
    inclusions: ['Measure the pads and discs', 'Clean and grease the callipers', 'Road test'],
    parts: [pads, fluid].map(({ id }) => ({ partId: id, quantities: { hatch: 1, sedan: 1, suv: 1, luxury: 1 } })),
  });
  return { admin, pads, oemPads, fluid, disc, service };
}

/** The body of a proposal for a book part, at its list price unless `terms` say otherwise. */
export const bookPart = ({ id, name, prices }, terms) => ({
  kind: 'part',
  partId: id,
  name,
  price: prices.hatch,
  ...terms,
});
