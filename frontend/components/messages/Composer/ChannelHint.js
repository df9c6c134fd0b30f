import { lazy, Suspense } from 'react';
import { isWindowOpen } from '#domain/rules/fallback.js';
import { useNow } from '@/contexts/WorkspaceContext';
import { t } from '@/locales';
import { formatSpan } from '@/locales/format';
import Hint from './Hint';

const CLOSING_SOON_MS = 2 * 3600_000;

// Its tables of characters stay out of the first bundle. A browser that can't fetch them still sends.
const SmsCount = lazy(() => import('./SmsCount').catch(() => ({ default: () => null })));

/** The chosen channel's own rule, as it stands for this message. */
export default function ChannelHint({ composer: { channel, obstacle, reach, sentBody } }) {
  const now = useNow();
  if (obstacle) return null;
  if (channel === 'sms' && sentBody) {
    return (
      <Suspense>
        <SmsCount body={sentBody} />
      </Suspense>
    );
  }
  if (channel !== 'messenger') return null;
  if (!isWindowOpen(reach, now)) {
    return (
      <Hint icon="shield-checkmark-outline" tone="emerald">
        {t('Approved by WhatsApp, so it can go at any time.')}
      </Hint>
    );
  }
  const left = Date.parse(reach.messengerOpenUntil) - now;
  return (
    <Hint icon="time-outline" tone={left < CLOSING_SOON_MS ? 'amber' : 'muted'}>
      {t('WhatsApp is open for another {{time}}', { time: formatSpan(left) })}
    </Hint>
  );
}
