/** A List's rows under a `heading`, which is a Section's props. No rows, no heading. */
export const buildSection = (id, heading, rows) =>
  rows.length > 0 ? [{ id: `heading ${id}`, heading }, ...rows] : [];

export const isHeading = (row) => Boolean(row.heading);
