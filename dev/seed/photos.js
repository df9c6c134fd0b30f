import sharp from 'sharp';
import { drawRoom, PALETTES } from './rooms/index.js';

/** Each apartment's palette, and its rooms' captions with the cover first. */
const GALLERIES = {
  'Harbour Loft': [
    PALETTES.harbour,
    {
      livingRoom: 'Living room',
      view: 'The old harbour',
      bedroom: 'Main bedroom',
      twinRoom: 'Twin bedroom',
      kitchen: 'Kitchen',
      diningRoom: 'Dining table',
      bathroom: 'Bathroom',
      readingCorner: 'The arched window',
    },
  ],
  'Alfama Nest': [
    PALETTES.terracotta,
    {
      bedroom: 'Bedroom',
      readingCorner: 'Sitting room',
      view: 'Rooftops of Alfama',
      kitchen: 'Kitchen',
      diningRoom: 'A table for two',
      showerRoom: 'Shower room',
    },
  ],
  'Tile House': [
    PALETTES.azulejo,
    {
      kitchen: 'Family kitchen',
      livingRoom: 'Living room',
      diningRoom: 'Dining room',
      bedroom: 'Main bedroom',
      twinRoom: 'Children’s room',
      readingCorner: 'The original tiles',
      bathroom: 'Bathroom',
      showerRoom: 'Second bathroom',
      view: 'From the top floor',
    },
  ],
  'Garden Studio': [
    PALETTES.lemon,
    {
      readingCorner: 'By the garden window',
      view: 'The lemon trees',
      bedroom: 'Double bed',
      terrace: 'Breakfast outside',
      kitchen: 'Kitchen',
      showerRoom: 'Walk-in shower',
    },
  ],
  'River View': [
    PALETTES.plum,
    {
      view: 'The bridge at dusk',
      livingRoom: 'Living room',
      terrace: 'Balcony',
      bedroom: 'Main bedroom',
      diningRoom: 'Dining table',
      kitchen: 'Kitchen',
      bathroom: 'A bath with a view',
      showerRoom: 'Second bathroom',
    },
  ],
  'Sun Terrace': [
    PALETTES.coral,
    {
      terrace: 'Roof terrace',
      view: 'Sunset over the city',
      livingRoom: 'Living room',
      diningRoom: 'Dining table',
      kitchen: 'Kitchen',
      bedroom: 'Main bedroom',
      twinRoom: 'Twin bedroom',
      bathroom: 'Bathroom',
    },
  ],
};

const renderJpeg = (svg, width) =>
  sharp(Buffer.from(svg)).resize(width).jpeg({ quality: 95, chromaSubsampling: '4:4:4' }).toBuffer();

async function uploadGallery(owner, apartment, [palette, captions], photoWidth) {
  // One after another, since a gallery keeps the order of arrival.
  for (const [index, [room, caption]] of Object.entries(captions).entries()) {
    const drawing = drawRoom(room, palette, { mirrored: index % 2 === 1 });
    const picture = await renderJpeg(drawing, photoWidth);
    await owner.upload({ apartmentId: apartment.id, kind: 'photo', caption }, picture, `${room}.jpg`);
  }
}

export async function seedPhotos(_, { owner, apartments, photoWidth }) {
  await Promise.all(
    Object.entries(GALLERIES).map(([name, gallery]) =>
      uploadGallery(owner, apartments[name], gallery, photoWidth),
    ),
  );
  await owner.put(`/apartments/${apartments['Harbour Loft'].id}/link`, {});
}

/** Adds two proof photos to each clean that the provider has started or finished. */
export async function seedProofPhotos({ db }, { provider, photoWidth }) {
  const { rows: cleans } = await db.owner.query(
    `select tasks.id, apartments.name from tasks join apartments on apartments.id = apartment_id
     where assignee_id = $1 and type = 'cleaning' and status in ('in_progress', 'done')`,
    [provider.memberId],
  );
  for (const { id: taskId, name } of cleans) {
    const [palette] = GALLERIES[name];
    for (const room of ['bedroom', 'bathroom']) {
      await provider.upload(
        { taskId, kind: 'photo' },
        await renderJpeg(drawRoom(room, palette), photoWidth),
        `${room}.jpg`,
      );
    }
  }
}
