export const CAR_CLASSES = ['hatch', 'sedan', 'suv', 'luxury'];
export const FUELS = ['petrol', 'diesel', 'cng', 'ev'];
