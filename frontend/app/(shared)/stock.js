import Missing from '@/components/navigation/Missing';
import NoStock from '@/components/stock/NoStock';
import StockList from '@/components/stock/StockList';
import { useLastCount } from '@/components/stock/useLastCount';
import { useStockSheets } from '@/components/stock/useStockSheets';
import SyncNotice from '@/components/sync/SyncNotice';
import { Button, Header, IconButton, Screen } from '@/components/ui';
import { useRecord, useRecordsBy } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted } from '@/locales/format';

export default function StockScreen({ route, navigation }) {
  const apartmentId = route.params.id;
  const apartment = useRecord('apartments', apartmentId);
  const stock = useRecordsBy('stockItems', 'apartmentId', apartmentId);
  const lastCount = useLastCount(stock);
  const { addItem, addKit, editItem, countItem, sheet } = useStockSheets(apartmentId, stock);
  if (!apartment) return <Missing title={t('Stock')} />;

  const kitButton = (
    <Button
      variant="text"
      small
      icon="cube-outline"
      label={t('Add from a kit or another apartment')}
      onPress={addKit}
    />
  );
  const header = (
    <Header
      title={dotted(t('Stock'), apartment.name)}
      subtitle={stock.length > 0 && lastCount}
      onBack={navigation.goBack}
      actions={<IconButton icon="add" label={t('Add a stock item')} onPress={addItem} />}
    >
      <SyncNotice />
    </Header>
  );
  return (
    <Screen scroll={false} header={header}>
      <StockList
        apartmentId={apartmentId}
        stock={stock}
        onEdit={editItem}
        onCount={countItem}
        empty={<NoStock onAddKit={addKit} onAddItem={addItem} />}
        footer={stock.length > 0 && kitButton}
      />
      {sheet}
    </Screen>
  );
}
