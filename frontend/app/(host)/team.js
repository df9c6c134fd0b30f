import { useSelector } from 'react-redux';
import { isHost } from '#domain/records/members.js';
import SectionHeader from '@/components/navigation/SectionHeader';
import MemberRow from '@/components/team/MemberRow';
import { Button, EmptyState, List, Notice, Screen, Section } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { useRefresh } from '@/hooks/useRefresh';
import { defineText, t } from '@/locales';
import { selectSortedMembers } from '@/store/selectors/team';

const HEADINGS = {
  active: defineText('On the team'),
  invited: defineText('Waiting to join'),
  revoked: defineText('Former members'),
};

const groupByStatus = (members) =>
  Object.entries(HEADINGS).flatMap(([status, heading]) => {
    const group = members.filter((member) => member.status === status);
    return group.length > 0 ? [{ id: status, heading }, ...group] : [];
  });

const renderRow = ({ item }) =>
  item.heading ? <Section title={t(item.heading)} /> : <MemberRow member={item} />;

/** Whether the team has a provider, but no host whom they could call from a job. */
function lacksHostPhone(members) {
  const team = members.filter(({ status }) => status !== 'revoked');
  return !team.every(isHost) && !team.some((member) => isHost(member) && member.phone);
}

export default function TeamScreen() {
  const members = useSelector(selectSortedMembers);
  const open = useOpen();
  const refresh = useRefresh();
  const count = members.filter(({ status }) => status === 'active').length;

  const header = (
    <SectionHeader
      page
      title={t('Team')}
      subtitle={t('{{count}} people', { count, defaultValue_one: 'Just you' })}
      actions={<Button small icon="person-add-outline" label={t('Invite')} onPress={() => open('invite')} />}
    />
  );
  const phoneNotice = (
    <Notice tone="blue" icon="call-outline" action={{ label: t('Add'), onPress: () => open('profile') }}>
      {t('Providers can’t call you until you add your phone number.')}
    </Notice>
  );
  const introduction = (
    <EmptyState
      icon="people-outline"
      title={t('Share the work')}
      body={t(
        'Invite a cleaner or a co-host by email. You choose the apartments and details that each of them sees.',
      )}
    />
  );
  return (
    <Screen scroll={false} header={header}>
      <List
        inCard
        data={groupByStatus(members)}
        isHeading={(row) => Boolean(row.heading)}
        renderItem={renderRow}
        header={lacksHostPhone(members) && phoneNotice}
        footer={members.length === 1 ? introduction : undefined}
        {...refresh}
      />
    </Screen>
  );
}
