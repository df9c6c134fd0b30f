import { defineText } from '#domain/locales/texts.js';
import { apartments } from '#domain/records/apartments.js';
import { externalProperties } from '#domain/records/external-properties.js';
import {
  EXCLUDED_TARGETS,
  findLinkedApartment,
  findMappingErrors,
  KEYWORD_TARGETS,
  suggestMapping,
} from '#domain/rules/channel-manager.js';
import { invalid } from '../../core/refusals.js';
import { addApartment } from '../apartments/index.js';
import { enqueueRead } from './queue.js';
import { enqueueMessageHistory, getDateRange } from './sync.js';
import { findApartment, upsertBookings } from './upsert.js';

const BOOKING_HISTORY_DAYS = 365;

/** `mapping` merged with the existing links. A linked property can move to another apartment, but stays linked. */
function resolveMapping(mapping, properties, allApartments) {
  const resolved = { ...mapping };
  for (const property of properties) {
    const linked = findLinkedApartment(allApartments, property);
    const keepsLink = [undefined, ...KEYWORD_TARGETS].includes(mapping[property.externalId]);
    if (linked && keepsLink) resolved[property.externalId] = linked.id;
  }
  return resolved;
}

function validateMapping(mapping, properties, allApartments) {
  const errors = findMappingErrors(mapping);
  const validTargets = [...KEYWORD_TARGETS, ...allApartments.map(({ id }) => id)];
  for (const [externalId, target] of Object.entries(mapping)) {
    if (!validTargets.includes(target))
      errors[externalId] = defineText('This no longer exists. Choose another.');
    if (!properties.some((property) => property.externalId === externalId)) {
      errors[externalId] = defineText('This property is no longer in Smoobu.');
    }
  }
  const fields = Object.entries(errors).map(([externalId, message]) => [`mapping.${externalId}`, message]);
  if (fields.length > 0) throw invalid(Object.fromEntries(fields));
}

async function linkApartments(tx, mapping, allApartments) {
  const externalIdByTarget = new Map(
    Object.entries(mapping).map(([externalId, target]) => [target, externalId]),
  );
  // Unlinking comes first, so that two apartments can swap properties under the unique index.
  for (const { id, externalPropertyId } of allApartments) {
    const target = mapping[externalPropertyId];
    if (target && target !== id) await tx.update(apartments, id, { externalPropertyId: null });
  }
  for (const { id, externalPropertyId } of allApartments) {
    const externalId = externalIdByTarget.get(id);
    if (externalId && externalId !== externalPropertyId) {
      await tx.update(apartments, id, { externalPropertyId: externalId });
    }
  }
}

function getImportState({ pendingBookingIds, dismissedBookingIds }, target) {
  if (!EXCLUDED_TARGETS.includes(target)) return { importStatus: 'queued' };
  return {
    importStatus: target === 'ignore' ? 'ignored' : 'skipped',
    pendingBookingIds: [],
    dismissedBookingIds: [...dismissedBookingIds, ...pendingBookingIds],
  };
}

/** Queues the properties that `requestedMapping` names, or all of them when it is undefined. */
export async function startImport(tx, requestedMapping) {
  const [properties, allApartments] = await Promise.all([
    tx.select(externalProperties),
    tx.select(apartments),
  ]);
  const requested = requestedMapping ?? suggestMapping(properties, allApartments);
  const mapping = resolveMapping(requested, properties, allApartments);
  validateMapping(mapping, properties, allApartments);
  await linkApartments(tx, mapping, allApartments);
  enqueueRead(tx, 'import_next_property');
  return Promise.all(
    properties
      .filter(({ externalId }) => requested[externalId])
      .map((property) =>
        tx.update(externalProperties, property.id, getImportState(property, mapping[property.externalId])),
      ),
  );
}

/** Creates the property's apartment. An existing apartment only receives the fields that it leaves empty. */
async function saveApartment(tx, { externalId, name }, fields) {
  const apartment = await findApartment(tx, externalId);
  if (!apartment) return addApartment(tx, { ...fields, name, externalPropertyId: externalId });
  const missing = Object.entries(fields).filter(([field]) => ['', null].includes(apartment[field]));
  return tx.update(apartments, apartment.id, Object.fromEntries(missing));
}

/** Imports one queued property and enqueues itself again, so that pushes run in between. */
export async function importNextProperty(session) {
  const { adapter, credentials, read, write } = session;
  const selectNext = (tx) => tx.select(externalProperties, `import_status = 'queued' order by name limit 1`);
  const [property] = await read(selectNext);
  if (!property) return;

  const now = session.clock.now();
  const { currency, apartmentFields } = await adapter.getPropertyDetails(credentials, property.externalId);
  const range = getDateRange(now, BOOKING_HISTORY_DAYS);
  const listed = await adapter.listPropertyBookings(credentials, property.externalId, range);
  await write(async (tx) => {
    await saveApartment(tx, property, apartmentFields);
    await tx.update(externalProperties, property.id, { currency });
  });
  await upsertBookings(session, listed, { isImport: true });
  await write(async (tx) => {
    await tx.update(externalProperties, property.id, {
      importStatus: 'done',
      importedAt: property.importedAt ?? now.toISOString(),
      bookingCount: listed.filter(({ cancelled, fields }) => !cancelled && !fields.blocked).length,
      pendingBookingIds: [],
      dismissedBookingIds: [],
    });
    if ((await selectNext(tx)).length > 0) enqueueRead(tx, 'import_next_property');
    else enqueueMessageHistory(tx);
  });
}
