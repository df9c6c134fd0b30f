import { addDays } from './stays.js';

/** An invented stay, to show a template where a real guest's details must not go or there are none yet. */
export const exampleStay = (today) => ({
  booking: { guestName: 'Alex Martin', checkIn: addDays(today, 7), checkOut: addDays(today, 10) },
  apartment: {
    name: 'Garden Studio',
    address: '12 Market Street',
    checkInTime: '15:00',
    checkOutTime: '11:00',
    doorCode: '1234',
    wifiName: 'Garden',
    wifiPassword: 'sunflower',
    accessInstructions: 'Second floor, on the left.',
    accessLanguage: 'en',
    accessTranslations: {},
  },
  hostName: 'Sam',
  stayLink: 'https://example.com/stay/abc',
});
