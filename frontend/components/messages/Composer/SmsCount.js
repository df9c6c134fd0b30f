import { useDeferredValue } from 'react';
import { STAY_LINK_MARK } from '#domain/rules/guest-page.js';
import { measureSms } from '#domain/rules/sms.js';
import { useDevice } from '@/contexts/DeviceContext';
import { t } from '@/locales';
import { dotted } from '@/locales/format';
import Hint from './Hint';

const STAY_TOKEN_LENGTH = 32;

export default function SmsCount({ body }) {
  // The server puts the guest page's address in as the message leaves.
  const stayLink = `${useDevice().apiUrl}/stay/${'0'.repeat(STAY_TOKEN_LENGTH)}`;
  const { parts, left, costly } = measureSms(useDeferredValue(body).replaceAll(STAY_LINK_MARK, stayLink));
  return (
    <Hint icon="chatbox-outline" tone={parts > 3 ? 'amber' : 'muted'}>
      {dotted(
        t('{{count}} SMS parts', { count: parts, defaultValue_one: '1 SMS' }),
        t('{{count}} characters left', { count: left, defaultValue_one: '1 character left' }),
        parts > 1 && costly && t('“{{character}}” shortens parts', { character: costly }),
      )}
    </Hint>
  );
}
