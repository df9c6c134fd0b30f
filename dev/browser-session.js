import { askForCode } from './accounts.js';

/** Signs a browser in by the real routes without going through the screens, as the dev console does. */
export async function signInBrowser(stack, page, email) {
  const data = { email, code: await askForCode(stack, email), cookie: true, deviceName: 'Browser' };
  const grant = await (await page.request.post(`${stack.url}/auth/login`, { data })).json();
  const storageUrl = `${stack.url}/app/metadata.json`;
  if (page.url() !== storageUrl) await page.goto(storageUrl);
  await page.evaluate(
    (account) => localStorage.setItem('innlet.account', account),
    JSON.stringify(grant, ['memberId', 'workspaceId']),
  );
}
