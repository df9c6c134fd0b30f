import { useEffect, useState } from 'react';
import { Button, Text } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useAttempt } from '@/hooks/useAttempt';
import { t } from '@/locales';

const WAIT_SECONDS = 30;

/** Offers a new code once the last has had time to arrive. */
export default function ResendCode({ email, onSent }) {
  const account = useAccount();
  const attempt = useAttempt();
  const [secondsLeft, setSecondsLeft] = useState(WAIT_SECONDS);

  useEffect(() => {
    const timer = setInterval(() => setSecondsLeft((seconds) => Math.max(0, seconds - 1)), 1000);
    return () => clearInterval(timer);
  }, []);

  async function resend() {
    setSecondsLeft(WAIT_SECONDS);
    if (await attempt(account.askForCode(email), t('A new code is on its way'))) onSent();
    else setSecondsLeft(0);
  }

  if (secondsLeft === 0) return <Button variant="text" label={t('Send a new code')} onPress={resend} />;
  return (
    <Text variant="detail" align="center">
      {t('Send a new code in {{time}}', { time: `0:${String(secondsLeft).padStart(2, '0')}` })}
    </Text>
  );
}
