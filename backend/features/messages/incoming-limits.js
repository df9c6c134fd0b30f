const MAX_LENGTHS = { body: 50_000, quoted: 50_000, subject: 1000, senderName: 200 };

/** A received `message` with overlong texts cut and marked with an ellipsis. A guest's message is never refused. */
export function truncateTexts(message) {
  const truncatedFields = Object.entries(MAX_LENGTHS)
    .filter(([field, maxLength]) => message[field]?.length > maxLength)
    .map(([field, maxLength]) => [field, `${message[field].slice(0, maxLength - 1).toWellFormed()}…`]);
  return { ...message, ...Object.fromEntries(truncatedFields) };
}
