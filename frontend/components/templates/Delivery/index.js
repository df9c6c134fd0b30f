import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { isAutomatic, wouldQueue } from '#domain/rules/schedule.js';
import { findEmptyPlaceholders } from '#domain/rules/template-advice.js';
import { Notice, Row, RowGroup, SwitchRow } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useRecords } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted } from '@/locales/format';
import { selectActiveApartments } from '@/store/selectors/apartments';
import { selectApartmentNames } from '@/store/selectors/bookings';
import { useDraft } from '../useDraft';
import { useStays } from '../useStays';
import { formatChannels, formatEmptyPlaceholder, formatQueueSummary, formatTiming } from '../labels';
import ChannelsSheet from './ChannelsSheet';
import TimingSheet from './TimingSheet';

const FIELDS = ['trigger', 'offsetHours', 'apartmentIds', 'sendLate', 'channels', 'active'];

function QueueNotice({ template }) {
  const queued = wouldQueue(template, useStays(), useNow(), useRecords('messages'));
  return <Notice icon="flash-outline">{formatQueueSummary(queued)}</Notice>;
}

function EmptyPlaceholderNotices({ form }) {
  const placeholders = findEmptyPlaceholders(useDraft(form), useSelector(selectActiveApartments));
  return placeholders.map((placeholder) => (
    <Notice key={placeholder.name} tone="amber">
      {formatEmptyPlaceholder(placeholder)}
    </Notice>
  ));
}

/** When a template goes, to whom, and by which channels. */
export default function Delivery({ form, saved }) {
  const watched = useWatch({ control: form.control, name: FIELDS });
  const apartmentNames = useSelector(selectApartmentNames);
  const [sheet, setSheet] = useState(null);

  const plan = Object.fromEntries(FIELDS.map((field, index) => [field, watched[index]]));
  const change = (edit) =>
    Object.entries(edit).forEach(([field, value]) => form.setValue(field, value, { shouldDirty: true }));
  const sheetProps = (name) => ({
    plan,
    onChange: change,
    open: sheet === name,
    onClose: () => setSheet(null),
  });
  const timed = plan.trigger !== 'manual';
  const apartments = plan.apartmentIds.map((id) => apartmentNames[id] ?? t('A removed apartment')).join(', ');

  return (
    <>
      <RowGroup>
        <Row
          icon="time-outline"
          tone="amber"
          title={formatTiming(plan)}
          detail={dotted(apartments || t('All apartments'), timed && plan.sendLate && t('sends late'))}
          onPress={() => setSheet('timing')}
        />
        <Row
          icon="git-branch-outline"
          tone="blue"
          title={formatChannels(plan.channels)}
          detail={t('The first that reaches the guest')}
          onPress={() => setSheet('channels')}
        />
        {timed && (
          <SwitchRow
            icon="flash-outline"
            tone="emerald"
            label={t('Send automatically')}
            value={plan.active}
            onChange={(active) => change({ active })}
          />
        )}
      </RowGroup>
      {isAutomatic(plan) && !(saved && isAutomatic(saved)) && (
        <>
          <EmptyPlaceholderNotices form={form} />
          <QueueNotice template={{ ...saved, ...plan }} />
        </>
      )}
      <TimingSheet {...sheetProps('timing')} />
      <ChannelsSheet {...sheetProps('channels')} />
    </>
  );
}
