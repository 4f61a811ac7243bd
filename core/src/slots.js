import { cityDate, HOUR, MINUTE, sinceCityMidnight } from './city-time.js';

export const SLOT_START_HOURS = [8, 10, 12, 14, 16, 18];
export const SLOT_LENGTH = 2 * HOUR;
export const BOOKABLE_DAYS = 7;
export const MAX_SEATS = 1000;
const SLOT_NOTICE = 60 * MINUTE;

export const isSlotOpen = (slot, now) => !slot.closed && slot.start - now > SLOT_NOTICE;
export const isSlotSelectable = (slot, now) => isSlotOpen(slot, now) && slot.booked < slot.capacity;

export const isInstantHour = (now) => sinceCityMidnight(now) >= 8 * HOUR && sinceCityMidnight(now) < 19 * HOUR;

export const isClosedDay = (city, time) => city.closedDays.includes(cityDate(time));
