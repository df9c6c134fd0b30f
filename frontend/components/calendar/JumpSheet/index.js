import moment from 'moment';
import { useState } from 'react';
import { plainDate } from '#domain/records/fields.js';
import { DATE_FORMAT } from '#domain/rules/stays.js';
import { Sheet } from '@/components/modals';
import { Button, Chip, ChipRow, DateField } from '@/components/ui';
import { t } from '@/locales';
import { formatMoment } from '@/locales/format';

const MONTH_SHORTCUT_COUNT = 12;

function JumpForm({ today, onJump }) {
  const [date, setDate] = useState(today);
  const [error, setError] = useState();
  const months = Array.from({ length: MONTH_SHORTCUT_COUNT }, (_, index) =>
    moment
      .utc(today)
      .startOf('month')
      .add(index + 1, 'months'),
  );

  function submitDate() {
    const result = plainDate.safeParse(date);
    if (result.success) onJump(result.data);
    else setError(t(result.error.issues[0].message));
  }

  return (
    <>
      <ChipRow columnCount={3}>
        {months.map((month) => (
          <Chip
            key={month.valueOf()}
            label={formatMoment(month, 'MMM YYYY')}
            onPress={() => onJump(month.format(DATE_FORMAT))}
          />
        ))}
      </ChipRow>
      <DateField label={t('Date')} value={date} onChange={setDate} error={error} />
      <Button label={t('Show this date')} onPress={submitDate} />
    </>
  );
}

/** Asks for a month or a date, and calls `onJump('YYYY-MM-DD')`. */
export default function JumpSheet({ open, onClose, ...formProps }) {
  return (
    <Sheet open={open} onClose={onClose} icon="calendar-outline" title={t('Go to a date')}>
      <JumpForm {...formProps} />
    </Sheet>
  );
}
