import { composeNewRequestEmail, composeRequestReceivedEmail } from './emails.js';

const INSERT_REQUEST_WITH_EMAILS = `
  with stored as (
    insert into access_requests (name, business_name, email, apartment_count, created_at, language)
    values ($1, $2, $3, $4, $5, $6) on conflict (email) do nothing returning id
  )
  select graphile_worker.add_job('send_letter', payload) from stored, json_array_elements($7) payload`;

/** Stores `request`, and emails the requester and the operator. A repeat from the same address does nothing. */
export async function requestAccess({ db, clock, config }, request, language) {
  const { name, businessName, email, apartmentCount } = request;
  const emails = [{ to: email, ...composeRequestReceivedEmail(language) }];
  if (config.operatorEmail) emails.push({ to: config.operatorEmail, ...composeNewRequestEmail(request) });
  await db.owner.query(INSERT_REQUEST_WITH_EMAILS, [
    name,
    businessName,
    email,
    apartmentCount,
    clock.now(),
    language,
    JSON.stringify(emails),
  ]);
}
