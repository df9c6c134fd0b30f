import { createNameComparator } from '#domain/rules/supplies/grouping.js';
import { isLow } from '#domain/rules/supplies/levels.js';
import { List, Section } from '@/components/ui';
import { useFocusSnapshot } from '@/hooks/useFocusSnapshot';
import { useRefresh } from '@/hooks/useRefresh';
import { currentLanguage, t } from '@/locales';
import OnItsWay, { useDeliveries } from '../OnItsWay';
import StockRow from '../StockRow';
import { isHeading, buildSection } from '../rows';

/** An apartment's stock, low items first. Rows keep their order until the screen loses focus. */
export default function StockList({ apartmentId, stock, onEdit, onCount, ...rest }) {
  const refresh = useRefresh();
  const deliveries = useDeliveries(apartmentId);
  const snapshot = useFocusSnapshot(stock);
  const sorted = [...stock].sort(createNameComparator(currentLanguage()));
  const wasLow = ({ id }) => isLow(snapshot[id]);
  return (
    <List
      inCard
      data={[
        ...buildSection('low', { title: t('Below minimum') }, sorted.filter(wasLow)),
        ...buildSection(
          'fine',
          { title: t('In stock') },
          sorted.filter((item) => !wasLow(item)),
        ),
      ]}
      isHeading={isHeading}
      header={deliveries.length > 0 && <OnItsWay items={deliveries} />}
      renderItem={({ item }) =>
        item.heading ? (
          <Section {...item.heading} />
        ) : (
          <StockRow item={item} onEdit={onEdit} onCount={onCount} />
        )
      }
      {...refresh}
      {...rest}
    />
  );
}
