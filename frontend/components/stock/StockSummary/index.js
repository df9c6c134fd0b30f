import { createNameComparator } from '#domain/rules/supplies/grouping.js';
import { isLow } from '#domain/rules/supplies/levels.js';
import { Row, RowGroup, Section, Stack } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { useRecordsBy } from '@/hooks/useRecords';
import { currentLanguage, t } from '@/locales';
import { dotted } from '@/locales/format';
import LowRow from '../LowRow';
import NoStock from '../NoStock';
import OnItsWay, { useDeliveries } from '../OnItsWay';
import { useLastCount } from '../useLastCount';
import { useStockSheets } from '../useStockSheets';

/** An apartment's Stock tab: a link to its stock, its purchases in transit, and its low items. */
export default function StockSummary({ apartment: { id: apartmentId } }) {
  const open = useOpen();
  const stock = useRecordsBy('stockItems', 'apartmentId', apartmentId);
  const deliveries = useDeliveries(apartmentId);
  const lastCount = useLastCount(stock);
  const { addItem, addKit, sheet } = useStockSheets(apartmentId, stock);
  const lowItems = stock.filter(isLow).sort(createNameComparator(currentLanguage()));
  const openStock = () => open('stock', { id: apartmentId });

  if (stock.length === 0) {
    return (
      <>
        <NoStock onAddKit={addKit} onAddItem={addItem} />
        {sheet}
      </>
    );
  }
  return (
    <Stack>
      <RowGroup>
        <Row
          icon="cube-outline"
          title={t('Count the stock')}
          detail={dotted(
            t('{{count}} items', { count: stock.length, defaultValue_one: '1 item' }),
            lastCount,
          )}
          onPress={openStock}
        />
      </RowGroup>
      <OnItsWay items={deliveries} />
      {lowItems.length > 0 && (
        <Section title={t('Below minimum')}>
          <RowGroup>
            {lowItems.map((item) => (
              <LowRow key={item.id} item={item} onPress={openStock} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Stack>
  );
}
