/** What a listing can offer, in the order that guests look for it. An `icon` is an Ionicon's name. */
export const AMENITIES = {
  wifi: { label: 'Wifi', icon: 'wifi' },
  airConditioning: { label: 'Air conditioning', icon: 'snow' },
  heating: { label: 'Heating', icon: 'thermometer' },
  kitchen: { label: 'Kitchen', icon: 'restaurant' },
  coffeeMachine: { label: 'Coffee machine', icon: 'cafe' },
  dishwasher: { label: 'Dishwasher', icon: 'sparkles' },
  washingMachine: { label: 'Washing machine', icon: 'shirt' },
  tv: { label: 'TV', icon: 'tv' },
  desk: { label: 'Desk', icon: 'laptop' },
  selfCheckIn: { label: 'Self check-in', icon: 'keypad' },
  lift: { label: 'Lift', icon: 'swap-vertical' },
  stepFree: { label: 'Step-free access', icon: 'accessibility' },
  parking: { label: 'Parking', icon: 'car' },
  evCharger: { label: 'Car charger', icon: 'battery-charging' },
  terrace: { label: 'Balcony or terrace', icon: 'sunny' },
  garden: { label: 'Garden', icon: 'leaf' },
  pool: { label: 'Pool', icon: 'water' },
  barbecue: { label: 'Barbecue', icon: 'flame' },
  waterView: { label: 'Water view', icon: 'boat' },
  beach: { label: 'Near the beach', icon: 'umbrella' },
  cot: { label: 'Baby cot', icon: 'happy' },
  pets: { label: 'Pets welcome', icon: 'paw' },
  smokeAlarm: { label: 'Smoke alarm', icon: 'radio' },
  firstAid: { label: 'First aid kit', icon: 'medkit' },
};

/** An apartment's amenities as `{ key, label, icon }`, in the table's order. */
export const amenitiesOf = ({ amenities }) =>
  Object.entries(AMENITIES).flatMap(([key, amenity]) => (amenities.includes(key) ? { key, ...amenity } : []));
