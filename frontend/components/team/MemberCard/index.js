import { formatPhone } from '#domain/rules/phone.js';
import { Avatar, Card, Icon, Stack, Text } from '@/components/ui';
import MemberPills from '../MemberPills';

export default function MemberCard({ member, avatarTone, ...cardProps }) {
  return (
    <Card {...cardProps}>
      <Stack row gap="lg">
        <Avatar name={member.displayName} tone={avatarTone} size={60} />
        <Stack grow gap="sm">
          <Stack gap="xxs">
            <Text variant="subheading" lines={2}>
              {member.displayName}
            </Text>
            <Text variant="detail">{member.email}</Text>
            {!!member.phone && <Text variant="detail">{formatPhone(member.phone)}</Text>}
          </Stack>
          <Stack row wrap gap="xs">
            <MemberPills member={member} />
          </Stack>
        </Stack>
        {cardProps.onPress && <Icon name="chevron-forward" tone="muted" size={18} />}
      </Stack>
    </Card>
  );
}
