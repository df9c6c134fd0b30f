import SyncNotice from '@/components/sync/SyncNotice';
import {
  Button,
  Card,
  Header,
  IconTile,
  List,
  ProgressBar,
  Row,
  Screen,
  Stack,
  Text,
  Notice,
} from '@/components/ui';
import { t } from '@/locales';
import { dotted } from '@/locales/format';
import { getConnectionProblem } from '../status';
import { useConnection } from '../useConnection';

const isDone = ({ importStatus }) => importStatus !== 'queued';

const formatBookingCount = (count) => t('{{count}} bookings', { count, defaultValue_one: '1 booking' });

const renderItem = ({ item: property }) =>
  isDone(property) ? (
    <Row
      icon="checkmark"
      tone="emerald"
      title={property.name}
      detail={formatBookingCount(property.bookingCount)}
    />
  ) : (
    <Row icon="hourglass-outline" tone="grey" title={property.name} detail={t('Waiting for Smoobu')} />
  );

function Summary({ properties }) {
  const done = properties.filter(isDone);
  const isComplete = done.length === properties.length;
  const bookingCount = done.reduce((sum, property) => sum + property.bookingCount, 0);
  const progress = t('{{done}} of {{total}} imported', { done: done.length, total: properties.length });
  return (
    <Card gap="lg" role="status">
      <Stack align="center" pad="sm">
        <IconTile
          icon={isComplete ? 'checkmark-done' : 'download-outline'}
          tone={isComplete ? 'emerald' : 'cyan'}
          size={64}
        />
        <Stack gap="xs">
          <Text variant="heading" align="center">
            {isComplete ? t('Your calendar is ready') : t('Importing your bookings')}
          </Text>
          <Text tone="muted" align="center">
            {dotted(progress, formatBookingCount(bookingCount))}
          </Text>
        </Stack>
      </Stack>
      <ProgressBar
        value={done.length / properties.length}
        tone={isComplete ? 'emerald' : 'cyan'}
        label={progress}
      />
    </Card>
  );
}

export default function ImportProgress({ properties, subtitle = t('From Smoobu'), onFinish }) {
  const problem = getConnectionProblem(useConnection());
  const header = (
    <Header title={t('Import')} subtitle={subtitle}>
      <SyncNotice />
      {problem && (
        <Notice tone={problem.tone} title={problem.title}>
          {t('The import continues by itself once the connection is back.')}
        </Notice>
      )}
    </Header>
  );
  const footer = properties.every(isDone) ? (
    <Button label={t('Open the calendar')} onPress={onFinish} />
  ) : (
    <Button variant="secondary" label={t('Continue in the background')} onPress={onFinish} />
  );
  return (
    <Screen scroll={false} header={header} footer={footer}>
      <List inCard data={properties} renderItem={renderItem} header={<Summary properties={properties} />} />
    </Screen>
  );
}
