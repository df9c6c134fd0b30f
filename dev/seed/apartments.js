const APARTMENTS = [
  [
    'Harbour Loft',
    4,
    '#06B6D4',
    'Cais das Gaivotas 12, 3.º',
    '4821',
    'The key box is to the left of the blue door. Take the lift to the third floor.',
  ],
  [
    'Alfama Nest',
    2,
    '#F59E0B',
    'Beco das Andorinhas 4',
    '7305',
    'Climb the steps beside the fountain. The keypad is under the tiled number.',
  ],
  [
    'Tile House',
    6,
    '#3B82F6',
    'Rua dos Ladrilhos 58',
    '1964',
    'Ring nothing: the code opens both the street door and the flat.',
  ],
  [
    'Garden Studio',
    2,
    '#10B981',
    'Travessa do Limoeiro Velho 9',
    '5512',
    'Go through the green gate and follow the path past the lemon tree.',
  ],
  [
    'River View',
    4,
    '#8B5CF6',
    'Calçada dos Barqueiros 21, 5.º',
    '9047',
    'Fifth floor, on the right. The key box is beside the meter cupboard.',
  ],
  [
    'Sun Terrace',
    5,
    '#EC4899',
    'Largo do Mirante Novo 3',
    '2689',
    'Top floor. The terrace key hangs inside the kitchen door.',
  ],
];

export async function seedApartments(_, { owner }) {
  const apartments = {};
  for (const [name, capacity, color, street, doorCode, accessInstructions] of APARTMENTS) {
    apartments[name] = await owner.post('/apartments', {
      ...{ name, capacity, color, doorCode, accessInstructions },
      address: `${street}, Lisboa`,
      wifiName: name.replace(' ', ''),
      wifiPassword: `sardinha${capacity}${doorCode.slice(2)}`,
    });
  }
  return { apartments };
}
