import { groupItemsByApartment } from '#domain/rules/supplies/grouping.js';
import { isOnItsWay } from '#domain/rules/supplies/levels.js';
import { buildSection } from '@/components/stock/rows';
import { t } from '@/locales';
import { dotted } from '@/locales/format';

const toPurchaseRows = (items) => items.map((item) => ({ id: item.id, bought: item }));

export const buildOpenRows = (sections) =>
  sections.flatMap(({ id, title, lines, omitsApartment }) =>
    buildSection(
      id,
      { title },
      lines.map((line) => ({ id: line.id, line, omitsApartment })),
    ),
  );

/** By apartment, each one's purchases stand together, to be put in stock in one tap. */
export function buildPurchaseRows(bought, { byApartment, apartmentNames, shopping }) {
  const finished = bought.filter((item) => !isOnItsWay(item));
  const apartmentGroups = byApartment ? groupItemsByApartment(bought.filter(isOnItsWay), apartmentNames) : [];
  const clearAction =
    finished.length > 0 ? { label: t('Clear|list'), onPress: () => shopping.clear(finished) } : undefined;
  return [
    ...apartmentGroups.flatMap(({ apartmentId, items }) => {
      const title = dotted(t('Bought'), apartmentNames[apartmentId]);
      const action = { label: t('Put all in stock'), onPress: () => shopping.putInStock(items) };
      return buildSection(
        `bought ${apartmentId}`,
        { title, action: items.length > 1 && action },
        toPurchaseRows(items),
      );
    }),
    ...buildSection(
      'bought',
      { title: t('Bought'), action: clearAction },
      toPurchaseRows(byApartment ? finished : bought),
    ),
  ];
}
