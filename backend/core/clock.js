export const realClock = { now: () => new Date() };
