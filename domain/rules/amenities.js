import { defineText } from '../locales/texts.js';

/** What a listing can offer, in the order that guests look for it. An `icon` is an Ionicon's name. */
export const AMENITIES = {
  wifi: { label: defineText('Wifi'), icon: 'wifi' },
  airConditioning: { label: defineText('Air conditioning'), icon: 'snow' },
  heating: { label: defineText('Heating'), icon: 'thermometer' },
  kitchen: { label: defineText('Kitchen'), icon: 'restaurant' },
  coffeeMachine: { label: defineText('Coffee machine'), icon: 'cafe' },
  dishwasher: { label: defineText('Dishwasher'), icon: 'sparkles' },
  washingMachine: { label: defineText('Washing machine'), icon: 'shirt' },
  tv: { label: defineText('TV'), icon: 'tv' },
  desk: { label: defineText('Desk'), icon: 'laptop' },
  selfCheckIn: { label: defineText('Self check-in'), icon: 'keypad' },
  lift: { label: defineText('Lift'), icon: 'swap-vertical' },
  stepFree: { label: defineText('Step-free access'), icon: 'accessibility' },
  parking: { label: defineText('Parking'), icon: 'car' },
  evCharger: { label: defineText('Car charger'), icon: 'battery-charging' },
  terrace: { label: defineText('Balcony or terrace'), icon: 'sunny' },
  garden: { label: defineText('Garden'), icon: 'leaf' },
  pool: { label: defineText('Pool'), icon: 'water' },
  barbecue: { label: defineText('Barbecue'), icon: 'flame' },
  waterView: { label: defineText('Water view'), icon: 'boat' },
  beach: { label: defineText('Near the beach'), icon: 'umbrella' },
  cot: { label: defineText('Baby cot'), icon: 'happy' },
  pets: { label: defineText('Pets welcome'), icon: 'paw' },
  smokeAlarm: { label: defineText('Smoke alarm'), icon: 'radio' },
  firstAid: { label: defineText('First aid kit'), icon: 'medkit' },
};

/** An apartment's amenities as `{ key, label, icon }`, in the table's order. */
export const listAmenities = ({ amenities }) =>
  Object.entries(AMENITIES).flatMap(([key, amenity]) => (amenities.includes(key) ? { key, ...amenity } : []));
