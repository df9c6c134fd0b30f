import { phoneKey, phoneSpellings } from '#domain/rules/phone.js';

// A handle is how a guest is known to us: a number's key, an email address, or a messenger user id.

export function kindOfHandle(handle) {
  if (handle.includes('@')) return 'email';
  return handle.startsWith('+') ? 'phone' : 'username';
}

export const handleOf = (address) => (kindOfHandle(address) === 'phone' ? phoneKey(address) : address);

/** A sender with no booking, in the fields that an unmatched conversation has for them. */
export const senderOf = (handle, name) => ({
  senderHandle: handle,
  senderKind: kindOfHandle(handle),
  senderName: name,
});

/** The sender, if it is a host's link that ties them to this stay. */
export async function linkedSender(tx, bookingId, handle) {
  const text = 'select sender_name from linked_senders where booking_id = $1 and handle = $2';
  const [link] = await tx.query(text, [bookingId, handle]);
  return link && senderOf(handle, link.sender_name);
}

export const hasOptedOut = async (tx, handle) =>
  (await tx.query('select from guest_handles where handle = $1 and sms_opted_out', [handle])).length > 0;

/** The handle of whoever wrote. The messenger may know a number by another spelling, or only by a user id. */
export async function handleOfSender(tx, channel, { address, userId }) {
  if (channel !== 'messenger') return handleOf(address ?? 'unknown');
  const [known] = await (address
    ? tx.query('select handle from guest_handles where messenger_address = $1', [address])
    : tx.query('select handle from guest_handles where messenger_user_id = $1 order by handle = $1', [
        userId,
      ]));
  return known?.handle ?? handleOf(address ?? userId ?? 'unknown');
}

/** Adds to what is known of a guest. What is left out stays as it was. */
export const rememberGuest = (tx, handle, { address, userId, openUntil, optedOut }) =>
  tx.query(
    `insert into guest_handles as known (handle, messenger_address, messenger_user_id, messenger_open_until, sms_opted_out)
     values ($1, $2, $3, $4, coalesce($5, false))
     on conflict (handle, workspace_id) do update set
       messenger_address = coalesce($2, known.messenger_address),
       messenger_user_id = coalesce($3, known.messenger_user_id),
       messenger_open_until = greatest($4, known.messenger_open_until),
       sms_opted_out = coalesce($5, known.sms_opted_out)`,
    [handle, address, userId, openUntil, optedOut],
  );

const STAYS = `
  select b.id, b.status, b.check_in::text as "checkIn", b.check_out::text as "checkOut", a.time_zone as "timeZone"
  from bookings b join apartments a on a.id = b.apartment_id
  where b.id in (
    select id from booking_contacts where guest_phone = any ($2)
    union select id from booking_contacts where guest_email = $1
    union select booking_id from linked_senders where handle = $1)`;

export const staysOf = (tx, handle) => tx.query(STAYS, [handle, phoneSpellings(handle)]);

/**
 * Who a conversation's messages go to, and what the channels have said of them. On the messenger, a sender
 * whom a host linked is written to only while the guest's own window is shut.
 */
export async function recipientOf(tx, { booking, conversation }) {
  const unmatched = (kind) => (conversation.senderKind === kind ? conversation.senderHandle : null);
  const phone = booking ? booking.guestPhone : unmatched('phone');
  const ownHandle = phone ? phoneKey(phone) : conversation.senderHandle;
  const known = await tx.query(
    `select * from guest_handles
     where handle = any (array(select handle from linked_senders where booking_id = $2) || $1::text)
     order by messenger_open_until desc nulls last`,
    [ownHandle, conversation.id],
  );
  const own = known.find(({ handle }) => handle === ownHandle);
  const onMessenger = [own, ...known].find((guest) => guest?.messenger_open_until > tx.now) ?? own;
  return {
    phone,
    email: booking ? booking.guestEmail : unmatched('email'),
    messengerAddress: onMessenger?.messenger_address ?? (onMessenger === own ? phone : null),
    messengerUserId: onMessenger?.messenger_user_id ?? null,
    messengerOpenUntil: onMessenger?.messenger_open_until?.toISOString() ?? null,
    smsOptedOut: own?.sms_opted_out ?? false,
  };
}
