export const ADDRESS_ICONS = { home: 'home-outline', office: 'office-building-outline', other: 'map-marker-outline' };
