import { useState } from 'react';
import { isHost } from '#domain/records/members.js';
import { ALERT_CHANNELS } from '#domain/rules/alerts.js';
import { formatPhone } from '#domain/rules/phone.js';
import { getChannelName } from '@/components/messages/labels';
import { Avatar, Button, Chip, Row, Stack } from '@/components/ui';
import { useToast } from '@/contexts/FeedbackContext';
import { useMe } from '@/hooks/useRecords';
import { t } from '@/locales';
import NumberSheet from './NumberSheet';

/** A member, and the ways that alerts reach them. Ticking SMS for one with no number asks for it. */
export default function Recipient({ member, channels, onChange }) {
  const me = useMe();
  const toast = useToast();
  const [askingNumber, setAskingNumber] = useState(false);
  const name = member.displayName;

  function askNumber() {
    if (member.role !== 'owner' || member.id === me.id) setAskingNumber(true);
    else toast(t('Only {{name}} can set this number.', { name }), { tone: 'amber' });
  }

  function toggle(channel) {
    if (channels.includes(channel)) onChange(channels.filter((each) => each !== channel));
    else if (channel === 'sms' && !member.phone) askNumber();
    else onChange([...channels, channel]);
  }

  return (
    <>
      <Row
        lines={1}
        leading={<Avatar name={name} size={40} />}
        title={name}
        detail={isHost(member) ? member.email : t('Only for their own apartments')}
      >
        <Stack row wrap gap="sm" rowGap="none">
          {ALERT_CHANNELS.map((channel) => (
            <Chip
              key={channel}
              label={getChannelName(channel)}
              aria-label={t('{{channel}} to {{name}}', { channel: getChannelName(channel), name })}
              icon={channels.includes(channel) ? 'checkmark' : 'add'}
              selected={channels.includes(channel)}
              onPress={() => toggle(channel)}
            />
          ))}
          {channels.includes('sms') && (
            <Button
              variant="text"
              small
              icon="create-outline"
              label={member.phone ? formatPhone(member.phone) : t('Add a number')}
              onPress={askNumber}
            />
          )}
        </Stack>
      </Row>
      {askingNumber && (
        <NumberSheet
          member={member}
          onSaved={() => channels.includes('sms') || onChange([...channels, 'sms'])}
          onClose={() => setAskingNumber(false)}
        />
      )}
    </>
  );
}
