const CLASS_ICONS = { hatch: 'car-hatchback', sedan: 'car-side', suv: 'car-estate', luxury: 'car-sports' };

export const carIcon = ({ carClass }) => CLASS_ICONS[carClass];

export const SERVICE_DUE_TONES = { ok: 'success', soon: 'warning', due: 'danger' };
