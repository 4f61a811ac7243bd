// Times are epoch milliseconds. India has one zone and no daylight saving, so city time is a fixed offset.

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const OFFSET = 5 * HOUR + 30 * MINUTE;

/** The server holds times as milliseconds and the app as ISO text. Shared rules accept both through this. */
export const toMillis = (time) => new Date(time).getTime();

export const startOfCityDay = (time) => Math.floor((time + OFFSET) / DAY) * DAY - OFFSET;
export const endOfCityDay = (time) => startOfCityDay(time) + DAY - 1;
export const sinceCityMidnight = (time) => time - startOfCityDay(time);

/** 0 is Sunday. */
export const cityWeekday = (time) => new Date(time + OFFSET).getUTCDay();

/** YYYY-MM-DD in the city. */
export const cityDate = (time) => new Date(time + OFFSET).toISOString().slice(0, 10);
export const startOfCityDate = (date) => Date.parse(date) - OFFSET;

/** A Date whose local fields read as the city's clock, for date-fns to format on a device in any zone. */
export const cityWallClock = (time) => new Date(new Date(toMillis(time) + OFFSET).toISOString().slice(0, -1));
