import { useState } from 'react';
import Missing from '@/components/navigation/Missing';
import CountSheet from '@/components/stock/CountSheet';
import NoStock from '@/components/stock/NoStock';
import StartStockSheet from '@/components/stock/StartStockSheet';
import StockItemSheet from '@/components/stock/StockItemSheet';
import StockList from '@/components/stock/StockList';
import { useLastCount } from '@/components/stock/useLastCount';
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
  const [{ OpenSheet, item }, setSheet] = useState({});
  if (!apartment) return <Missing title={t('Stock')} />;

  const addItemAction = {
    label: t('Add a stock item'),
    icon: 'add',
    onPress: () => setSheet({ OpenSheet: StockItemSheet }),
  };
  const addKitAction = { icon: 'cube-outline', onPress: () => setSheet({ OpenSheet: StartStockSheet }) };
  const footerAction =
    stock.length > 0 ? { ...addKitAction, label: t('Add from a kit or another apartment') } : addItemAction;
  const header = (
    <Header
      title={dotted(t('Stock'), apartment.name)}
      subtitle={stock.length > 0 && lastCount}
      onBack={navigation.goBack}
      actions={<IconButton {...addItemAction} />}
    >
      <SyncNotice />
    </Header>
  );
  return (
    <Screen scroll={false} header={header}>
      <StockList
        apartmentId={apartmentId}
        stock={stock}
        onEdit={(selectedItem) => setSheet({ OpenSheet: StockItemSheet, item: selectedItem })}
        onCount={(selectedItem) => setSheet({ OpenSheet: CountSheet, item: selectedItem })}
        empty={<NoStock action={{ ...addKitAction, label: t('Start from a kit') }} />}
        footer={<Button variant="text" small {...footerAction} />}
      />
      {OpenSheet && (
        <OpenSheet
          apartmentId={apartmentId}
          stock={stock}
          item={stock.find(({ id }) => id === item?.id) ?? item}
          onClose={() => setSheet({})}
        />
      )}
    </Screen>
  );
}
