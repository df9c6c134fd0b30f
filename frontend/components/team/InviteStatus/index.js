import { getResendDelay } from '#domain/records/members.js';
import { Notice } from '@/components/ui';
import { useNow, useWrites } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { t } from '@/locales';
import { formatDate, formatSpan, localDate } from '@/locales/format';

export default function InviteStatus({ member }) {
  const writes = useWrites();
  const attempt = useAttempt();
  const delayMs = getResendDelay(member, useNow());
  const resendInvite = () => attempt(writes.act('members', member.id, 'resend'), t('Invite sent again'));

  return (
    <Notice
      tone="amber"
      icon="mail-unread-outline"
      title={t('Invited on {{date}}', { date: formatDate(localDate(member.invitedAt)) })}
      action={delayMs === 0 && { label: t('Resend'), onPress: resendInvite }}
    >
      {delayMs === 0
        ? t('They join by signing in with this email address.')
        : t('They join by signing in with this email address. You can resend in {{span}}.', {
            span: formatSpan(delayMs),
          })}
    </Notice>
  );
}
