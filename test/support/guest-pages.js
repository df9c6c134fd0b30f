/** The address of a record's page, which is made if it has none. */
export const linkTo = async (host, type, { id }) => (await host.put(`/${type}/${id}/link`, {})).url;

/** A page as a visitor with no account gets it. Its `text` is the markup, with runs of spaces as one. */
export async function visit(url, options) {
  const response = await fetch(url, options);
  return {
    status: response.status,
    headers: response.headers,
    text: (await response.text()).replace(/[ \n]+/g, ' '),
  };
}

/** What a browser sends when the guest asks for their codes. */
export const tap = (url) => visit(url, { method: 'POST', body: new URLSearchParams() });
