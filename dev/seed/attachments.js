import { Readable } from 'node:stream';
import sharp from 'sharp';
import { attachments } from '#domain/records/attachments.js';
import { messages } from '#domain/records/messages.js';
import { ATTACHMENT_TYPES } from '#domain/rules/attachments.js';
import { systemOf } from '../../backend/core/db/transaction.js';
import { storeFile } from '../../backend/features/media/index.js';
import { drawRoom, PALETTES } from './rooms/index.js';
import { createTextPdf } from './specimens.js';

const FILE_FACTORIES = {
  'fiche-voyageur.pdf': () =>
    createTextPdf([
      [
        'Fiche voyageur',
        'Nom : Dubois',
        'Prénom : Camille',
        'Logement : Alfama Nest',
        'Signature : C. Dubois',
      ],
    ]),
  'view.jpg': () =>
    sharp(Buffer.from(drawRoom('view', PALETTES.plum)))
      .jpeg({ quality: 92 })
      .toBuffer(),
};

/** Attaches the sample file `fileName` to the newest message of `booking`. */
export async function attachSampleFile(stack, booking, fileName) {
  const system = systemOf(booking.workspaceId);
  const bytes = await FILE_FACTORIES[fileName]();
  await storeFile(stack, system, Readable.from([bytes]), async (prepare) => {
    const file = await prepare(fileName, ATTACHMENT_TYPES);
    return stack.store.write(system, async (tx) => {
      const [message] = await tx.select(
        messages,
        'booking_id = $1 order by posted_at desc nulls last limit 1',
        [booking.id],
      );
      const parentIds = { messageId: message.id, conversationId: booking.id, bookingId: booking.id };
      return tx.create(attachments, { ...file, ...parentIds, status: 'stored' });
    });
  });
}
