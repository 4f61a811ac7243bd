/** The only reader of the time. Tests pass `buildApp` a clock of their own. */
export const systemClock = { now: () => Date.now() };
