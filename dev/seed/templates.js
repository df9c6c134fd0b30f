// The translations are model-written.
const TEMPLATES = [
  {
    name: 'Arrival details',
    channels: ['messenger', 'sms', 'email'],
    bodies: {
      en: 'Hello {guest_first_name}, we look forward to welcoming you to {apartment_name} on {checkin_date}, from {checkin_time}.',
      es: 'Hola {guest_first_name}, te esperamos en {apartment_name} el {checkin_date}, a partir de las {checkin_time}.',
      de: 'Hallo {guest_first_name}, wir erwarten Sie am {checkin_date} ab {checkin_time} Uhr im {apartment_name}.',
      fr: 'Bonjour {guest_first_name}, nous vous attendons à {apartment_name} le {checkin_date}, à partir de {checkin_time}.',
      it: 'Ciao {guest_first_name}, ti aspettiamo a {apartment_name} {checkin_date}, dalle {checkin_time}.',
      nl: 'Hallo {guest_first_name}, we verwachten je op {checkin_date} vanaf {checkin_time} in {apartment_name}.',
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
  {
    name: 'Check-out reminder',
    channels: ['messenger', 'sms'],
    bodies: {
      en: 'Check-out is tomorrow at {checkout_time}. Please leave the keys on the table.',
      de: 'Check-out ist morgen um {checkout_time} Uhr. Bitte lassen Sie die Schlüssel auf dem Tisch.',
    },
  },
];

export async function seedTemplates(_, { owner }) {
  const templates = {};
  for (const template of TEMPLATES) templates[template.name] = await owner.post('/templates', template);
  return { templates };
}
