import { useSelector } from 'react-redux';
import AttentionRow from '@/components/attention/AttentionRow';
import { selectAttentionCount, selectAttentionRows } from '@/components/attention/selectors';
import SectionHeader from '@/components/navigation/SectionHeader';
import { EmptyState, List, Screen, Section } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useRefresh } from '@/hooks/useRefresh';
import { t } from '@/locales';

const isHeading = ({ record }) => !record;

const renderItem = ({ item: { source, record } }) =>
  record ? <AttentionRow source={source} record={record} /> : <Section title={t(source.heading)} />;

export default function AttentionScreen() {
  const now = useNow();
  const rows = useSelector((state) => selectAttentionRows(state, now));
  const count = useSelector((state) => selectAttentionCount(state, now));
  const refresh = useRefresh();
  const subtitle =
    count > 0 && t('{{count}} things need you', { count, defaultValue_one: '1 thing needs you' });

  return (
    <Screen scroll={false} header={<SectionHeader page title={t('Attention')} subtitle={subtitle} />}>
      <List
        inCard
        data={rows}
        isHeading={isHeading}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('All clear')}
            body={t('Whatever needs you shows here, and leaves by itself once it is dealt with.')}
          />
        }
        {...refresh}
      />
    </Screen>
  );
}
