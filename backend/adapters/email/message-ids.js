// Some mail clients make their Message-IDs from bare UUIDs, so ours carry a prefix.
const OUR_ID = /(?<=\binnlet\.)[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

export const envelopeIdOf = (reference) => `innlet.${reference}`;

export const messageIdOf = (reference, sender) => `<${envelopeIdOf(reference)}@${sender.split('@').at(-1)}>`;

export const messageIdsIn = (text) => text?.match(/<[^<>\s]{1,900}>/g) ?? [];

/** The references of our own mails that a header names, in its order. */
export const referencesIn = (text) => text?.toLowerCase().match(OUR_ID) ?? [];
