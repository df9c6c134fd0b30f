import { useState } from 'react';
import { messageBody } from '#domain/records/messages.js';
import { nativeLanguageName } from '#domain/rules/language.js';
import { renderTemplate } from '#domain/rules/placeholders.js';
import { isPlanned } from '#domain/rules/schedule.js';
import { getGuestName } from '@/components/bookings/labels';
import { localizeStayLink, restoreStayLink } from '@/components/messages/labels';
import Missing from '@/components/navigation/Missing';
import { formatPlannedStatus } from '@/components/scheduling/labels';
import { useExpectedDelivery } from '@/components/scheduling/useExpectedDelivery';
import { usePlannedActions } from '@/components/scheduling/usePlannedActions';
import StuckWrite from '@/components/sync/StuckWrite';
import { Avatar, Button, Field, Header, Notice, Row, RowGroup, Screen, Stack } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useHostName } from '@/hooks/useHostName';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOpen } from '@/hooks/useOpen';
import { useRecord } from '@/hooks/useRecords';
import { useStay } from '@/hooks/useStay';
import { t } from '@/locales';
import { dotted, formatStayDates } from '@/locales/format';

function PlannedMessage({ navigation, message, stay, readOnlyReason }) {
  const { booking, apartment } = stay;
  const open = useOpen();
  const template = useRecord('templates', message.templateId);
  const hostName = useHostName();
  const now = useNow();
  const { channelLabel, isPaused, warnings } = useExpectedDelivery(message, stay);
  const { sendNow, secondaryAction, reword, followTemplate } = usePlannedActions(message);
  const [typed, setTyped] = useState(null);
  const { data: body, error } = messageBody.safeParse(typed ?? message.body);
  const unsaved = typed !== null && body !== message.body;
  const leave = useLeaveGuard(unsaved);

  function saveAndLeave(afterSave) {
    if (unsaved) reword(body);
    afterSave?.();
    leave();
  }
  function undoEdit() {
    setTyped(null);
    followTemplate(renderTemplate(template, { ...stay, hostName }).body);
  }

  const header = (
    <Header
      title={message.templateName}
      subtitle={t('Scheduled message')}
      onBack={navigation.goBack}
      actions={
        !readOnlyReason && <Button small label={t('Save')} disabled={!body} onPress={() => saveAndLeave()} />
      }
    >
      {readOnlyReason && <Notice tone="amber">{readOnlyReason}</Notice>}
    </Header>
  );

  return (
    <Screen header={header}>
      <RowGroup>
        <Row
          leading={<Avatar name={getGuestName(booking)} size={40} />}
          title={getGuestName(booking)}
          detail={dotted(apartment.name, formatStayDates(booking))}
          onPress={() => open('thread', { id: booking.id })}
        />
        {!readOnlyReason && (
          <Row
            icon="time-outline"
            tone="amber"
            title={formatPlannedStatus(message, apartment, { now, isPaused })}
            detail={dotted(channelLabel, nativeLanguageName(message.language))}
          />
        )}
      </RowGroup>
      {!readOnlyReason &&
        warnings.map(({ text, action }) => (
          <Notice key={text} tone="amber" action={action}>
            {text}
          </Notice>
        ))}
      <Field
        multiline
        label={t('What the guest gets')}
        value={localizeStayLink(typed ?? message.body)}
        error={error && t(error.issues[0].message)}
        hint={t('An edit is for this guest only, and goes as you wrote it even if the stay changes.')}
        onChange={(text) => setTyped(restoreStayLink(text))}
      />
      <StuckWrite record={message} />
      {!readOnlyReason && (
        <Stack row>
          <Button
            variant="secondary"
            grow
            icon="paper-plane-outline"
            label={t('Send now')}
            disabled={!body}
            onPress={() => saveAndLeave(sendNow)}
          />
          {secondaryAction && <Button variant="secondary" grow {...secondaryAction} />}
        </Stack>
      )}
      {!readOnlyReason && message.edited && template && (
        <Button variant="text" label={t('Use the template’s text again')} onPress={undoEdit} />
      )}
    </Screen>
  );
}

function getReadOnlyReason(message) {
  if (!message) return t('This message is no longer scheduled.');
  return isPlanned(message) ? null : t('This message has already gone.');
}

export default function ScheduledMessageScreen({ navigation, route }) {
  const current = useRecord('messages', route.params.id);
  // A message that is called off while it is open stays on screen, with whatever was typed.
  const [lastSeen, setLastSeen] = useState(current);
  if (current && current !== lastSeen) setLastSeen(current);
  const message = current ?? lastSeen;
  const { loading, ...stay } = useStay(message?.bookingId);
  if (!message?.scheduledAt || !stay.booking)
    return <Missing title={t('Scheduled message')} loading={loading} />;
  return (
    <PlannedMessage
      key={message.id}
      navigation={navigation}
      message={message}
      stay={stay}
      readOnlyReason={getReadOnlyReason(current)}
    />
  );
}
