import { useTransition } from 'react';
import { getDateInZone, getDueStatus } from '#domain/rules/stays.js';
import { Button } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { t } from '@/locales';
import { useSetStatus } from '../useSetStatus';
import { STATUS_ACTIONS } from '../labels';

/** Offers check-in or check-out when one is due. BookingMenu offers both from the day of arrival. */
export default function CheckInButton({ booking, apartment }) {
  const setStatus = useSetStatus(booking);
  const [isSaving, startSaving] = useTransition();
  const dueStatus = getDueStatus(booking, getDateInZone(apartment.timeZone, useNow()));
  if (!dueStatus) return null;

  const { label, icon } = STATUS_ACTIONS[dueStatus];
  return (
    <Button
      small
      variant="secondary"
      tone="emerald"
      icon={icon}
      label={t(label)}
      busy={isSaving}
      onPress={() => startSaving(() => setStatus(dueStatus))}
    />
  );
}
