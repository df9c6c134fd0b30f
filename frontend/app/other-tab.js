import Welcome from '@/components/access/Welcome';
import { Button } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { t } from '@/locales';

export default function OtherTabScreen() {
  const account = useAccount();
  return (
    <Welcome
      title={t('Open in another tab')}
      body={t('Innlet runs in one tab at a time, so that nothing you write offline is lost.')}
    >
      <Button label={t('Use here')} onPress={() => account.start({ takeOver: true })} />
    </Welcome>
  );
}
