import { EmptyState, Screen, Skeleton, Stack } from '@/components/ui';
import { useIsOffline } from '@/hooks/useRecords';
import { useSignOut } from '@/hooks/useSignOut';
import { t } from '@/locales';

export default function FirstLoadScreen() {
  const offline = useIsOffline();
  const signOut = useSignOut();
  if (offline) {
    return (
      <Screen welcome>
        <EmptyState
          icon="cloud-offline-outline"
          tone="amber"
          title={t('Waiting for a connection')}
          body={t('Your workspace opens by itself as soon as Innlet can be reached.')}
          action={{ label: t('Sign out'), variant: 'secondary', onPress: signOut }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <Stack pad="lg">
          <Skeleton height={36} width={160} />
        </Stack>
      }
    >
      <Skeleton rows={7} />
    </Screen>
  );
}
