import { isApproved } from '#domain/rules/approvals.js';
import { FAILURE_REASONS } from '#domain/rules/failure-reasons.js';
import { chooseChannel } from '#domain/rules/fallback.js';
import { nativeLanguageName } from '#domain/rules/language.js';
import { canHostFillIn, renderTemplate } from '#domain/rules/placeholders.js';
import { sendTimeOf } from '#domain/rules/schedule.js';
import { isCancelled } from '#domain/rules/stays.js';
import { getChannelName } from '@/components/messages/labels';
import { Notice, Text } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useHostName } from '@/hooks/useHostName';
import { useOpen } from '@/hooks/useOpen';
import { useReach } from '@/hooks/useReach';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted } from '@/locales/format';
import GuestBubble from '../GuestBubble';
import { formatSendTime } from '../labels';

function getNotQueuedReason({ apartmentIds }, { booking, apartment }, hasPassed) {
  if (isCancelled(booking)) return t('This booking is cancelled, so nothing is sent.');
  if (apartmentIds.length > 0 && !apartmentIds.includes(apartment.id)) {
    return t('This template is not for {{apartment}}.', { apartment: apartment.name });
  }
  return hasPassed && t('For this booking, the time has already passed.');
}

/** What one guest would get, when and by which channel, and what stands in the way. */
export default function StayPreview({ draft, stay }) {
  const { booking, apartment } = stay;
  const open = useOpen();
  const now = useNow();
  const approvals = useRecords('approvals');
  const hostName = useHostName();
  const reach = useReach({ booking, conversation: useRecord('conversations', booking.id) });

  const { language, body, subject, empty } = renderTemplate(draft, { ...stay, hostName });
  const at = sendTimeOf(draft, stay);
  const approved = isApproved(approvals, draft, language);
  const { channel, passedOver } = chooseChannel(draft.channels, reach, at > now ? at : now, {
    body,
    approved,
  });
  const fillInAction = { label: t('Fill in'), onPress: () => open('apartment-form', { id: apartment.id }) };
  const remarks = [
    at && getNotQueuedReason(draft, stay, at < now),
    ...passedOver.map((passed) =>
      t('Not by {{channel}}: {{reason}}', {
        channel: getChannelName(passed.channel, booking),
        reason:
          passed.reason === 'window_shut'
            ? t('This text is not approved there.')
            : t(FAILURE_REASONS[passed.reason]),
      }),
    ),
  ].filter(Boolean);

  return (
    <>
      <GuestBubble
        subject={channel === 'email' && subject}
        body={body}
        footnote={dotted(
          at && formatSendTime(at, apartment),
          channel && getChannelName(channel, booking),
          nativeLanguageName(language),
        )}
      />
      {!channel && <Notice tone="red">{t('None of its channels reaches this guest.')}</Notice>}
      {empty.map((name) => (
        <Notice key={name} tone="amber" action={canHostFillIn(name) && fillInAction}>
          {t('{{placeholder}} is empty for {{apartment}}.', {
            placeholder: `{${name}}`,
            apartment: apartment.name,
          })}
        </Notice>
      ))}
      {remarks.map((remark) => (
        <Text key={remark} variant="detail">
          {remark}
        </Text>
      ))}
    </>
  );
}
