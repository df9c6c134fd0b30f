/** With FULL_RUN set, every screen suite runs under both presets, and the slow property tests run more cases. */
export const IS_FULL_RUN = Boolean(process.env.FULL_RUN);
