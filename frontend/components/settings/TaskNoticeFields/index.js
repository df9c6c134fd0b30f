import { useController, useWatch } from 'react-hook-form';
import { RowGroup, Section, SwitchRow, Text } from '@/components/ui';
import { useWorkspace } from '@/hooks/useRecords';
import { t } from '@/locales';

function getSmsHint(phone, { connectedChannels }) {
  if (!connectedChannels.includes('sms')) return t('This workspace has not connected SMS yet');
  return phone ? undefined : t('Needs your phone number');
}

export default function TaskNoticeFields({ form: { control } }) {
  const { value: channels, onChange } = useController({ control, name: 'taskNoticeChannels' }).field;
  const smsHint = getSmsHint(useWatch({ control, name: 'phone' }), useWorkspace());
  const getSwitchProps = (channel) => ({
    value: channels.includes(channel),
    onChange: (isOn) =>
      onChange(isOn ? [...channels, channel] : channels.filter((other) => other !== channel)),
  });

  return (
    <Section title={t('Task notices')}>
      <RowGroup>
        <SwitchRow icon="mail-outline" tone="violet" label={t('By email')} {...getSwitchProps('email')} />
        <SwitchRow
          icon="chatbox-outline"
          tone="amber"
          label={t('By SMS')}
          hint={smsHint}
          {...getSwitchProps('sms')}
        />
      </RowGroup>
      <Text variant="caption" align="center">
        {t('Sent when a task of yours for today or tomorrow is assigned, moved or cancelled.')}
      </Text>
    </Section>
  );
}
