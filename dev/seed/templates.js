import { loadPhrasesIn, PHRASE_LANGUAGES } from '#domain/phrases/index.js';
import { starterTemplate } from '#domain/phrases/starters.js';

// The confirmation and the first morning are left in the library, to be added by hand.
const FROM_THE_LIBRARY = {
  arrival: { sendLate: true },
  doorCode: { sendLate: true, channels: ['sms', 'email', 'platform'] },
  checkOut: {},
  thanks: { active: false },
};

// The translations are model-written.
const OWN = [
  {
    name: 'Parking',
    bodies: {
      en: 'Hello {guest_first_name}, the nearest car park is five minutes from {apartment_name}. Shall we reserve a space for you?',
      es: 'Hola, {guest_first_name}: el aparcamiento más cercano está a cinco minutos de {apartment_name}. ¿Te reservamos una plaza?',
      de: 'Hallo {guest_first_name}, das nächste Parkhaus liegt fünf Minuten von {apartment_name} entfernt. Sollen wir Ihnen einen Platz reservieren?',
    },
  },
  {
    name: 'Door code and wifi',
    channels: ['sms', 'email'],
    bodies: {
      en: 'The door code is {door_code}. Wifi: {wifi}',
      es: 'El código de la puerta es {door_code}. Wifi: {wifi}',
      pt: 'O código da porta é {door_code}. Wifi: {wifi}',
      ja: 'ドアの暗証番号は {door_code} です。Wi-Fi：{wifi}',
    },
  },
];

export async function seedTemplates(_, { owner }) {
  const phrases = await loadPhrasesIn(PHRASE_LANGUAGES);
  const starters = Object.entries(FROM_THE_LIBRARY).map(([key, fields]) => ({
    ...starterTemplate(key, phrases),
    ...fields,
  }));
  const templates = {};
  for (const template of [...starters, ...OWN])
    templates[template.name] = await owner.post('/templates', template);

  const { name, bodies } = templates['Arrival details'];
  for (const language of ['en', 'es', 'fr', 'de'])
    await owner.post('/approvals', { name, language, body: bodies[language] });
  return { templates };
}
