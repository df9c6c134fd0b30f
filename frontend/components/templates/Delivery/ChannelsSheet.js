import { CHANNELS } from '#domain/rules/fallback.js';
import { CHANNEL_STYLES, getChannelName } from '@/components/messages/labels';
import { Sheet } from '@/components/modals';
import { Button, Checkbox, IconButton, Row, RowGroup } from '@/components/ui';
import { useToast } from '@/contexts/FeedbackContext';
import { useWorkspace } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted } from '@/locales/format';

export default function ChannelsSheet({ plan: { channels }, onChange, ...sheet }) {
  const { connectedChannels } = useWorkspace();
  const toast = useToast();
  const omitChannel = (channel) => channels.filter((other) => other !== channel);
  const ordinals = [t('First'), t('Second'), t('Third'), t('Fourth')];

  function toggleChannel(channel, used) {
    if (used || channels.length > 1)
      onChange({ channels: used ? [...channels, channel] : omitChannel(channel) });
    else toast(t('Choose at least one channel.'), { tone: 'amber' });
  }

  function moveChannel(channel, index) {
    const others = omitChannel(channel);
    onChange({ channels: [...others.slice(0, index), channel, ...others.slice(index)] });
  }

  return (
    <Sheet
      icon="git-branch-outline"
      tone="blue"
      title={t('Channels')}
      subtitle={t('If one fails, the next is tried')}
      footer={<Button label={t('Done')} onPress={sheet.onClose} />}
      {...sheet}
    >
      <RowGroup>
        {[...new Set([...channels, ...CHANNELS])].map((channel, index) => {
          const name = getChannelName(channel);
          const used = channels.includes(channel);
          const connected = channel === 'email' || connectedChannels.includes(channel);
          return (
            <Row
              key={channel}
              control={
                <Checkbox
                  compact
                  label={name}
                  value={used}
                  onChange={(next) => toggleChannel(channel, next)}
                />
              }
              icon={CHANNEL_STYLES[channel].icon}
              tone={used ? CHANNEL_STYLES[channel].tone : 'grey'}
              title={name}
              detail={dotted(used ? ordinals[index] : t('Not used'), !connected && t('not connected'))}
              action={
                used &&
                index > 0 && (
                  <IconButton
                    icon="arrow-up"
                    label={t('Try {{name}} earlier', { name })}
                    onPress={() => moveChannel(channel, index - 1)}
                  />
                )
              }
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
