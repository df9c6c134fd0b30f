export function buildFormRequest(fields, file) {
  const data = new FormData();
  for (const [name, value] of Object.entries({ ...fields, file })) data.append(name, value);
  return { data };
}
