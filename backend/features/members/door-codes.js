import { isHost, members } from '#domain/records/members.js';

/** Reaction: records the door codes that a member saw and, after this change, may no longer use. */
export async function recordKnownDoorCodes(tx, { before, after }) {
  if (!before || !after) return;
  const hasAccess = (member, id) =>
    member.status === 'active' && (isHost(member) || member.apartmentIds.includes(id));
  const knowsCode = (id) => hasAccess(before, id) || after.knownCodeApartmentIds?.includes(id);

  const rows = await tx.query(`select id from apartments where door_code <> '' order by id`);
  const knownCodeApartmentIds = rows
    .map(({ id }) => id)
    .filter((id) => knowsCode(id) && !hasAccess(after, id));
  if (knownCodeApartmentIds.length > 0 || after.knownCodeApartmentIds)
    await tx.update(members, after.id, { knownCodeApartmentIds });
}

/** Reaction: a new door code is unknown to everyone who lost access before it was set. */
export async function clearKnownDoorCode(tx, { before, after }) {
  if (!before || before.doorCode === after?.doorCode) return;
  for (const member of await tx.select(members, '$1 = any (known_code_apartment_ids)', [before.id])) {
    const knownCodeApartmentIds = member.knownCodeApartmentIds.filter((id) => id !== before.id);
    await tx.update(members, member.id, { knownCodeApartmentIds });
  }
}
