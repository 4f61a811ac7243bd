// A sample price book. The prices are made up, and no brand named here has supplied or approved them.
const ANY = ['petrol', 'diesel', 'cng', 'ev'];
const ENGINE = ['petrol', 'diesel', 'cng'];
const SPARK = ['petrol', 'cng'];
const DIESEL = ['diesel'];
const MAKER = 'Maker’s own';

// key: [name, brand, unit, warranty in months, HSN code, fuels, rupees a unit for hatch, sedan, SUV and luxury]
// prettier-ignore
const BOOK = {
  periodic: {
    petrolOil: ['Engine oil 5W-30', 'Castrol', 'litre', 0, '2710', SPARK, [480, 520, 560, 1100]],
    dieselOil: ['Diesel engine oil 5W-40', 'Mobil', 'litre', 0, '2710', DIESEL, [520, 560, 600, 1200]],
    oilFilter: ['Oil filter', MAKER, 'piece', 6, '8421', ENGINE, [180, 280, 450, 1400]],
    airFilter: ['Air filter', MAKER, 'piece', 6, '8421', ENGINE, [320, 450, 700, 2600]],
    petrolFilter: ['Petrol filter', 'Bosch', 'piece', 6, '8421', SPARK, [380, 520, 750, 2800]],
    dieselFilter: ['Diesel filter', 'Bosch', 'piece', 6, '8421', DIESEL, [1100, 1400, 1900, 4800]],
    cngFilter: ['CNG low-pressure filter', MAKER, 'piece', 6, '8421', ['cng'], [450, 500, 600, 900]],
    coolant: ['Coolant', 'Valvoline', 'litre', 0, '3820', ENGINE, [280, 300, 320, 850]],
    evCoolant: ['Battery coolant', MAKER, 'litre', 0, '3820', ['ev'], [520, 560, 600, 1300]],
  },
  battery: {
    battery: ['12 V battery', 'Amaron', 'piece', 48, '8507', ANY, [4300, 5400, 7400, 17500]],
    makerBattery: ['12 V battery', MAKER, 'piece', 24, '8507', ANY, [4900, 6200, 8600, 24000]],
    terminals: ['Battery terminal clamps', 'Minda', 'pair', 6, '8536', ANY, [180, 200, 260, 700]],
  },
  tyres: {
    tyre: ['Tubeless tyre', 'MRF', 'piece', 60, '4011', ANY, [3900, 5600, 8900, 19500]],
    valve: ['Tyre valve', 'Triton', 'piece', 12, '8481', ANY, [80, 80, 100, 250]],
    plug: ['Puncture plug', 'Tip Top', 'piece', 0, '4016', ANY, [60, 60, 60, 90]],
  },
  wipers: {
    blades: ['Front wiper blades', 'Bosch', 'pair', 6, '8512', ANY, [520, 680, 850, 2900]],
    washerFluid: ['Washer fluid', 'Wurth', 'litre', 0, '3402', ANY, [120, 120, 120, 220]],
    wiperMotor: ['Wiper motor', 'Lucas TVS', 'piece', 12, '8501', ANY, [1900, 2600, 3400, 12500]],
  },
  ac: {
    cabinFilter: ['Cabin filter', 'Mann', 'piece', 6, '8421', ANY, [350, 480, 650, 2400]],
    refrigerant: ['Refrigerant R134a', 'Floron', 'can', 3, '2903', ANY, [650, 650, 650, 900]],
    blower: ['Blower motor', 'Subros', 'piece', 12, '8414', ANY, [2400, 3200, 4300, 14500]],
    compressor: ['AC compressor', MAKER, 'piece', 12, '8414', ENGINE, [13500, 17500, 23000, 62000]],
  },
  brakes: {
    frontPads: ['Front brake pads', 'Brembo', 'set', 6, '8708', ANY, [1400, 2100, 2900, 8500]],
    makerPads: ['Front brake pads', MAKER, 'set', 6, '8708', ANY, [1800, 2700, 3800, 12500]],
    rearLinings: ['Rear brake shoes or pads', 'TVS Girling', 'set', 6, '8708', ANY, [1100, 1600, 2300, 7200]],
    disc: ['Front brake disc', 'Bosch', 'piece', 12, '8708', ANY, [1500, 2200, 3300, 9800]],
    brakeFluid: ['Brake fluid DOT 4', 'Bosch', 'litre', 0, '3819', ANY, [520, 520, 520, 1100]],
  },
  clutch: {
    clutchKit: ['Clutch plate and cover', 'Valeo', 'set', 12, '8708', ENGINE, [3600, 5400, 8500, 32000]],
    releaseBearing: ['Clutch release bearing', 'SKF', 'piece', 12, '8482', ENGINE, [750, 1100, 1900, 6500]],
    clutchCable: ['Clutch cable', MAKER, 'piece', 6, '8708', ENGINE, [480, 650, 850, 2400]],
    gearOil: ['Gear oil 75W-90', 'Castrol', 'litre', 0, '2710', ENGINE, [560, 600, 650, 1700]],
  },
  engine: {
    sparkPlug: ['Spark plug', 'NGK', 'piece', 6, '8511', SPARK, [160, 260, 420, 1300]],
    driveBelt: ['Drive belt', 'Gates', 'piece', 12, '4010', ENGINE, [550, 800, 1200, 3600]],
    intakeCleaner: ['Intake cleaner', '3M', 'can', 0, '3402', ENGINE, [340, 340, 340, 340]],
  },
  suspension: {
    strut: ['Front shock absorber', 'Gabriel', 'piece', 12, '8708', ANY, [2100, 2900, 4200, 21000]],
    links: ['Stabiliser links', 'Rane', 'pair', 6, '8708', ANY, [700, 1000, 1500, 5600]],
  },
  electrical: {
    bulb: ['Headlamp bulb', 'Philips', 'piece', 6, '8539', ANY, [220, 320, 450, 3200]],
    horn: ['Horn', 'Roots', 'pair', 12, '8512', ANY, [750, 850, 950, 2900]],
    windowMotor: ['Power window motor', MAKER, 'piece', 12, '8501', ANY, [1900, 2600, 3300, 11500]],
  },
  body: {
    mirror: ['Side mirror assembly', MAKER, 'piece', 6, '7009', ANY, [1600, 3200, 4900, 28000]],
  },
};

export const SAMPLE_PARTS = Object.entries(BOOK).flatMap(([category, parts]) =>
  Object.entries(parts).map(([key, [name, brand, unit, warrantyMonths, taxCode, fuels, rupees]]) => {
    const grade = brand === MAKER ? 'oem' : 'aftermarket';
    return { key, category, name, brand, grade, unit, warrantyMonths, taxCode, fuels, rupees };
  }),
);
