import { useSelector } from 'react-redux';
import { Header, Screen } from '@/components/ui';
import { t } from '@/locales';
import { selectLowCount } from '@/store/selectors/supplies';
import LowList from './LowList';

/** What is low everywhere: a screen on a phone, and a pane beside the list where there is room. */
export default function LowStock({ onBack, children }) {
  const count = useSelector(selectLowCount);
  const subtitle =
    count > 0
      ? t('{{count}} items are below their minimum', {
          count,
          defaultValue_one: '1 item is below its minimum',
        })
      : t('Nothing is below its minimum');
  const header = (
    <Header title={t('Low stock')} subtitle={subtitle} onBack={onBack}>
      {children}
    </Header>
  );
  return (
    <Screen scroll={false} header={header}>
      <LowList />
    </Screen>
  );
}
