import { composeNewRequestEmail, composeRequestReceivedEmail } from './emails.js';

const STORE_AND_TELL = `
  with stored as (
    insert into access_requests (name, business_name, email, apartment_count, created_at, language)
    values ($1, $2, $3, $4, $5, $6) on conflict (email) do nothing returning id
  )
  select graphile_worker.add_job('send_letter', letter) from stored, json_array_elements($7) letter`;

/** Stores a request and tells both sides. A second one from the same address changes nothing. */
export async function requestAccess({ db, clock, config }, request, language) {
  const { name, businessName, email, apartmentCount } = request;
  const letters = [{ to: email, ...composeRequestReceivedEmail(language) }];
  if (config.operatorEmail) letters.push({ to: config.operatorEmail, ...composeNewRequestEmail(request) });
  await db.owner.query(STORE_AND_TELL, [
    name,
    businessName,
    email,
    apartmentCount,
    clock.now(),
    language,
    JSON.stringify(letters),
  ]);
}
