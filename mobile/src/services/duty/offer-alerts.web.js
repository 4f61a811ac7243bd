// A browser tab can't be woken, so there offers show only in the Job queue.
export async function allowOfferAlerts() {}
export async function announceOffers() {}
export const areOfferAlertsBlocked = async () => false;
