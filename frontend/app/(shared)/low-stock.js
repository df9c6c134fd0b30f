import LowStock from '@/components/stock/LowStock';
import SyncNotice from '@/components/sync/SyncNotice';

export default function LowStockScreen({ navigation }) {
  return (
    <LowStock onBack={navigation.goBack}>
      <SyncNotice />
    </LowStock>
  );
}
