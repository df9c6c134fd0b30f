import { useDeferredValue } from 'react';
import { measureSms } from '#domain/rules/sms.js';
import { t } from '@/locales';
import { dotted } from '@/locales/format';
import Hint from './Hint';

export default function SmsCount({ body }) {
  const { parts, left, costly } = measureSms(useDeferredValue(body));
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
