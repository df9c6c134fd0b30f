import { useLinkedDevices } from '@/components/settings/useLinkedDevices';
import { EmptyState, Header, IconButton, Row, RowGroup, Screen, Skeleton, Text } from '@/components/ui';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useNow } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useBack } from '@/hooks/useOpen';
import { useSignOut } from '@/hooks/useSignOut';
import { t } from '@/locales';
import { formatClock, formatDate, formatDay, localDate } from '@/locales/format';

function DeviceRow({ device: { name, isBrowser, isCurrent, createdAt, lastUsedAt }, onSignOut }) {
  const now = useNow();
  const lastUse = t('Last used: {{day}}, {{time}}', {
    day: formatDay(lastUsedAt, now),
    time: formatClock(lastUsedAt),
  });
  return (
    <Row
      icon={isBrowser ? 'globe-outline' : 'phone-portrait-outline'}
      tone={isCurrent ? 'emerald' : 'cyan'}
      title={name}
      detail={isCurrent ? t('This device') : lastUse}
      detailTone={isCurrent ? 'emerald' : undefined}
      action={
        <IconButton
          icon="log-out-outline"
          tone="red"
          label={isCurrent ? t('Sign out') : t('Sign out {{name}}', { name })}
          onPress={onSignOut}
        />
      }
    >
      <Text variant="caption">{t('Linked on {{date}}', { date: formatDate(localDate(createdAt)) })}</Text>
    </Row>
  );
}

export default function DevicesScreen() {
  const { devices, error, loadDevices, signOutDevice } = useLinkedDevices();
  const back = useBack();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const signOut = useSignOut();

  async function confirmSignOut({ id, name }) {
    const isConfirmed = await confirm({
      title: t('Sign out {{name}}?', { name }),
      body: t('It loses access at once, and your workspace leaves it as soon as it is online.'),
      confirmLabel: t('Sign out'),
      tone: 'red',
      icon: 'log-out-outline',
    });
    if (isConfirmed) await attempt(signOutDevice(id), t('{{name}} is signed out', { name }));
  }

  return (
    <Screen
      header={<Header title={t('Linked devices')} subtitle={t('Where you are signed in')} onBack={back} />}
    >
      {!devices && !error && <Skeleton rows={2} />}
      {error && (
        <EmptyState
          icon="cloud-offline-outline"
          tone="amber"
          title={t('Your devices could not be loaded')}
          body={t(error.message)}
          action={{ label: t('Try again'), onPress: loadDevices }}
        />
      )}
      {devices && (
        <>
          <RowGroup>
            {devices.map((device) => (
              <DeviceRow
                key={device.id}
                device={device}
                onSignOut={device.isCurrent ? signOut : () => confirmSignOut(device)}
              />
            ))}
          </RowGroup>
          <Text variant="caption" align="center">
            {t(
              'To link another device, sign in on it with the same email address. One that is unused for 90 days is signed out.',
            )}
          </Text>
        </>
      )}
    </Screen>
  );
}
