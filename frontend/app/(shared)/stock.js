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

  const addOne = {
    label: t('Add a stock item'),
    icon: 'add',
    onPress: () => setSheet({ OpenSheet: StockItemSheet }),
  };
  const addKit = { icon: 'cube-outline', onPress: () => setSheet({ OpenSheet: StartStockSheet }) };
  const addMore = stock.length > 0 ? { ...addKit, label: t('Add from a kit or another apartment') } : addOne;
  const header = (
    <Header
      title={t('Stock')}
      subtitle={dotted(apartment.name, stock.length > 0 && lastCount)}
      onBack={navigation.goBack}
      actions={<IconButton {...addOne} />}
    >
      <SyncNotice />
    </Header>
  );
  return (
    <Screen scroll={false} header={header}>
      <StockList
        apartmentId={apartmentId}
        stock={stock}
        onEdit={(chosen) => setSheet({ OpenSheet: StockItemSheet, item: chosen })}
        onCount={(chosen) => setSheet({ OpenSheet: CountSheet, item: chosen })}
        empty={<NoStock action={{ ...addKit, label: t('Start from a kit') }} />}
        footer={<Button variant="text" small {...addMore} />}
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
