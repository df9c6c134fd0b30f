import { LISTINGS } from './listings.js';

const EVERYWHERE = ['wifi', 'kitchen', 'selfCheckIn', 'smokeAlarm'];

const APARTMENTS = {
  'Harbour Loft': {
    ...{ capacity: 4, bedrooms: 2, beds: 3, baths: 1, color: '#06B6D4', doorCode: '4821' },
    street: 'Cais das Gaivotas 12, 3.º',
    amenities: ['airConditioning', 'coffeeMachine', 'washingMachine', 'lift', 'waterView', 'cot'],
    addressNotes: 'Tram 25 stops at the door. The nearest car park is behind the fish market.',
    teamNotes:
      'Spare linen and the travel cot are in the locked hall cupboard. The arched window sticks: lift it, then push.',
  },
  'Alfama Nest': {
    ...{ capacity: 2, bedrooms: 1, beds: 1, baths: 1, color: '#F59E0B', doorCode: '7305' },
    street: 'Beco das Andorinhas 4',
    amenities: ['heating', 'coffeeMachine'],
    addressNotes: 'Cars can’t enter the lane. Ask the taxi to stop at the fountain.',
    teamNotes: 'No washing machine here, so take the linen with you. Leave the dehumidifier running.',
  },
  'Tile House': {
    ...{ capacity: 6, bedrooms: 3, beds: 4, baths: 2, color: '#3B82F6', doorCode: '1964' },
    street: 'Rua dos Ladrilhos 58',
    amenities: ['heating', 'dishwasher', 'washingMachine', 'tv', 'parking', 'cot'],
    teamNotes: 'Only soap and water on the old tiles. The fuse box is behind the kitchen door.',
  },
  'Garden Studio': {
    ...{ capacity: 2, bedrooms: 0, beds: 1, baths: 1, color: '#10B981', doorCode: '5512' },
    street: 'Travessa do Limoeiro Velho 9',
    amenities: ['garden', 'desk', 'stepFree', 'pets'],
    teamNotes: 'Water the pots at every clean. The neighbour’s cat is friendly, but stays outside.',
  },
  'River View': {
    ...{ capacity: 4, bedrooms: 2, beds: 2, baths: 2, color: '#8B5CF6', doorCode: '9047' },
    street: 'Calçada dos Barqueiros 21, 5.º',
    amenities: ['airConditioning', 'dishwasher', 'tv', 'lift', 'terrace', 'waterView'],
    teamNotes: 'Wind the awning in before you leave. The bins are in the basement.',
  },
  'Sun Terrace': {
    ...{ capacity: 5, bedrooms: 2, beds: 4, baths: 1, color: '#EC4899', doorCode: '2689' },
    street: 'Largo do Mirante Novo 3',
    amenities: ['airConditioning', 'washingMachine', 'terrace', 'barbecue'],
    teamNotes: 'Terrace cushions go in the bench. Check the gas bottle on the barbecue.',
  },
};

export async function seedApartments(_, { owner }) {
  const apartments = {};
  for (const [index, [name, { street, amenities, ...fields }]] of Object.entries(APARTMENTS).entries()) {
    const { access, ...texts } = LISTINGS[name];
    const { en: accessInstructions, ...accessTranslations } = access;
    apartments[name] = await owner.post('/apartments', {
      ...{ name, accessInstructions, accessTranslations, ...fields, ...texts },
      amenities: [...EVERYWHERE, ...amenities],
      address: `${street}, Lisboa`,
      licenceNumber: `90010${index + 1}/AL`,
      wifiName: name.replace(' ', ''),
      wifiPassword: `sardinha${fields.capacity}${fields.doorCode.slice(2)}`,
    });
  }
  return { apartments };
}
