import sharp from 'sharp';

/** A picture of one colour, as a sharp pipeline. */
export const plain = (background, width = 60, height = 40) =>
  sharp({ create: { width, height, channels: 4, background } });

export const jpeg = (...looks) =>
  plain(...looks)
    .jpeg()
    .toBuffer();

export const addPhoto = async (member, apartment, fields) =>
  member.upload({ apartmentId: apartment.id, kind: 'photo', ...fields }, await jpeg('teal'));
