import { setUpBookingForm } from './booking-form.js';

const CHANNEL_NAMES = {
  platform: 'Smoobu',
  messenger: 'WhatsApp',
  sms: 'SMS',
  email: 'Email',
  'server-mail': 'Innlet’s own mail',
};
const STRANGER = { id: 'stranger', guestName: 'Someone with no booking', guestPhone: '+447700900777' };

const byId = (id) => document.getElementById(id);
const form = byId('answer');
let guests = [];

function element(tag, properties, ...children) {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children.filter(Boolean));
  return node;
}

async function call(path, body) {
  const options = body && {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response = await fetch(path, options);
  const answer = await response.json();
  if (!response.ok) throw new Error(answer.message);
  return answer;
}

const showingProblems = (action) => async (event) => {
  event.preventDefault();
  byId('problem').hidden = true;
  await action().catch(({ message }) =>
    Object.assign(byId('problem'), { textContent: message, hidden: false }),
  );
};

/** Asks for a code, reads it from the mail stand-in, signs in, and leaves the session where the app keeps it. */
async function openAs(email) {
  const tab = window.open('about:blank', 'innlet');
  await call('/auth/code', { email });
  const { code } = await call(`/dev/code?${new URLSearchParams({ email })}`);
  const grant = await call('/auth/login', { email, code, cookie: true, deviceName: 'Dev console' }).catch(
    () => null,
  );
  localStorage.removeItem('innlet.account');
  if (grant) localStorage.setItem('innlet.account', JSON.stringify(grant, ['memberId', 'workspaceId']));
  tab.location = `${location.origin}/app/${grant ? '' : 'pending'}`;
}

const loginRow = ({ name, role, email }) =>
  element(
    'button',
    { className: 'row', onclick: showingProblems(() => openAs(email)) },
    element('strong', {}, name),
    element('small', {}, `${role} · ${email}`),
  );

const createFileLink = ({ fileName, mimeType, url }) =>
  element(
    'a',
    { href: url, target: '_blank', className: 'file' },
    /^image\/(jpeg|png)$/.test(mimeType) ? element('img', { src: url, alt: fileName }) : fileName,
  );

/** Returns a picked `file` as JSON, with its bytes in base64. */
const encodeFile = (file) =>
  new Promise((resolve, reject) => {
    const reader = Object.assign(new FileReader(), {
      onload: () =>
        resolve({
          fileName: file.name,
          mimeType: file.type || 'application/octet-stream',
          bytes: reader.result.split(',')[1],
        }),
      onerror: () => reject(reader.error),
    });
    reader.readAsDataURL(file);
  });

function activityRow({ channel, direction, to, from, subject, body, files = [], at }) {
  const party = direction === 'in' ? `from ${from}` : `to ${to}`;
  return element(
    'div',
    { className: 'row' },
    element('small', {}, `${new Date(at).toLocaleTimeString()} · ${CHANNEL_NAMES[channel]} ${party}`),
    subject && element('strong', { dir: 'auto' }, subject),
    element('span', { dir: 'auto' }, body?.trim()),
    ...files.map(createFileLink),
  );
}

const drawn = {};

/** Redraws a part only when its data changed, so that a choice or a selection in it survives. */
function draw(name, parent, items, toElement) {
  if (drawn[name] === JSON.stringify(items)) return;
  drawn[name] = JSON.stringify(items);
  parent.replaceChildren(...items.map(toElement));
}

async function refresh() {
  const state = await call('/dev/state');
  guests = [...state.guests, STRANGER];
  const choices = guests.map(({ id, guestName }) => [guestName, id]);
  draw('logins', byId('logins'), state.logins, loginRow);
  draw('activity', byId('activity'), state.activity, activityRow);
  draw('guests', form.guest, choices, (choice) => new Option(...choice));
  draw('credentials', byId('credentials'), state.credentials, ({ channel, name, credentials }) =>
    element('code', {}, `${CHANNEL_NAMES[channel]} (${name}) ${JSON.stringify(credentials, null, 2)}`),
  );
  if (state.channelManager) renderBookingForm(state.channelManager);
}

const renderBookingForm = setUpBookingForm(byId('booking'), { call, draw, showingProblems, refresh });

function writeAsGuest({ guestName: name, guestPhone, guestEmail, externalBookingId }, channel, message) {
  if (channel === 'platform') {
    if (!externalBookingId) throw new Error(`${name} did not book on a platform.`);
    return call(`/dev/bookings/${externalBookingId}/messages`, { body: message.body });
  }
  const from = channel === 'email' ? guestEmail : guestPhone;
  if (!from) throw new Error(`${name} has no ${channel === 'email' ? 'email address' : 'phone number'}.`);
  return call('/dev/guest-writes', { channel, from, name, ...message });
}

form.onsubmit = showingProblems(async () => {
  const guest = guests.find(({ id }) => id === form.guest.value);
  const file = form.file.files[0] && (await encodeFile(form.file.files[0]));
  if (!file && !form.body.value.trim()) throw new Error('Write a message or choose a file.');
  await writeAsGuest(guest, form.channel.value, { body: form.body.value, file });
  form.body.value = '';
  form.file.value = '';
  await refresh();
});

refresh();
setInterval(refresh, 1500);
