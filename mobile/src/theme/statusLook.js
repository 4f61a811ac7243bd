/** How each booking status is drawn, everywhere. Its label is `kit.status.<status>`. */
export const statusLook = {
  requested: { icon: 'clock-outline', tone: 'warning' },
  assigned: { icon: 'account-check-outline', tone: 'accent' },
  en_route: { icon: 'moped-outline', tone: 'info' },
  arrived: { icon: 'map-marker-check-outline', tone: 'info' },
  picked_up: { icon: 'car-arrow-right', tone: 'info' },
  in_progress: { icon: 'wrench-outline', tone: 'info' },
  dropped: { icon: 'car-arrow-left', tone: 'info' },
  completed: { icon: 'check-circle-outline', tone: 'brand' },
  paid: { icon: 'check-decagram', tone: 'success' },
  cancelled: { icon: 'close-circle-outline', tone: 'danger' },
};
