import { useEffect, useState } from 'react';
import { Button, Text } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useAttempt } from '@/hooks/useAttempt';
import { t } from '@/locales';

const RESEND_DELAY_MS = 30_000;

/** Offers a new code once the last has had time to arrive. */
export default function ResendCode({ email, onSent }) {
  const account = useAccount();
  const attempt = useAttempt();
  // A deadline rather than a counter, because timers stop while the person is in their mail app.
  const [now, setNow] = useState(Date.now);
  const [availableAt, setAvailableAt] = useState(now + RESEND_DELAY_MS);
  const secondsLeft = Math.ceil((availableAt - now) / 1000);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  async function resendCode() {
    setAvailableAt(now + RESEND_DELAY_MS);
    if (await attempt(account.askForCode(email), t('A new code is on its way'))) onSent();
    else setAvailableAt(now);
  }

  if (secondsLeft <= 0) return <Button variant="text" label={t('Send a new code')} onPress={resendCode} />;
  return (
    <Text variant="detail" align="center">
      {t('Send a new code in {{time}}', { time: `0:${String(secondsLeft).padStart(2, '0')}` })}
    </Text>
  );
}
