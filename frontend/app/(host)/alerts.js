import Recipient from '@/components/alerts/Recipient';
import { useAlertSettings } from '@/components/alerts/useAlertSettings';
import { useRecipients } from '@/components/alerts/useRecipients';
import SyncNotice from '@/components/sync/SyncNotice';
import { Chip, ChipRow, Header, Notice, RowGroup, Screen, Section, SwitchRow, Text } from '@/components/ui';
import { useBack, useOpen } from '@/hooks/useOpen';
import { t } from '@/locales';
import { formatSpan } from '@/locales/format';

const WAITS_IN_MINUTES = [5, 15, 30, 60, 180];

export default function AlertsScreen() {
  const { settings, save } = useAlertSettings();
  const recipients = useRecipients(settings);
  const back = useBack();
  const open = useOpen();
  const inUse = recipients.flatMap(({ channels }) => channels);

  const header = (
    <Header title={t('Alerts')} subtitle={t('For when Innlet is closed')} onBack={back}>
      <SyncNotice />
    </Header>
  );
  return (
    <Screen header={header}>
      <RowGroup>
        <SwitchRow
          icon="notifications-outline"
          tone="blue"
          label={t('Send alerts')}
          hint={t('When a guest is left waiting, an automatic message fails or an issue is reported')}
          value={settings.alertsOn}
          onChange={(alertsOn) => save({ alertsOn })}
        />
      </RowGroup>

      {settings.alertsOn && (
        <>
          <Section title={t('Once a guest has waited')}>
            <ChipRow wrap>
              {WAITS_IN_MINUTES.map((minutes) => (
                <Chip
                  key={minutes}
                  label={formatSpan(minutes * 60_000)}
                  selected={minutes === settings.alertAfterMinutes}
                  onPress={() => save({ alertAfterMinutes: minutes })}
                />
              ))}
            </ChipRow>
          </Section>
          <Section title={t('Who is told')}>
            <RowGroup>
              {recipients.map(({ member, channels }) => (
                <Recipient
                  key={member.id}
                  member={member}
                  channels={channels}
                  onChange={(chosen) => save({ alertRecipients: { [member.id]: chosen } })}
                />
              ))}
            </RowGroup>
            {inUse.length === 0 && (
              <Notice tone="amber">{t('Nobody is ticked, so no alert will go.')}</Notice>
            )}
            {inUse.includes('sms') && !settings.connectedChannels.includes('sms') && (
              <Notice
                tone="amber"
                action={{ label: t('Connect'), onPress: () => open('sender', { id: 'sms' }) }}
              >
                {t('SMS is not connected, so these alerts go by email.')}
              </Notice>
            )}
          </Section>
          <Text variant="caption" align="center">
            {t(
              'One alert for each conversation, with a link to it. An alert never holds a message’s text or a door code.',
            )}
          </Text>
        </>
      )}
    </Screen>
  );
}
