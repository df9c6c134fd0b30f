import { FAILURE_REASONS } from '#domain/rules/failure-reasons.js';
import { CHANNELS, isWindowOpen, obstacleOn } from '#domain/rules/fallback.js';
import { formatPhone } from '#domain/rules/phone.js';
import { Sheet } from '@/components/modals';
import { Button, Icon, Row, RowGroup } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { t } from '@/locales';
import { formatSpan } from '@/locales/format';
import { CHANNEL_STYLES, getChannelName } from '../labels';
import styles from './styles';

/** Each channel with its destination, or with its obstacle and the remedy. */
export default function ChannelPicker({ composer, booking, getRemedy, onClose, ...rest }) {
  const { reach, outgoing, change } = composer;
  const now = useNow();
  const closeAndRun = (action) => () => {
    onClose();
    action();
  };
  const details = {
    messenger: isWindowOpen(reach, now)
      ? t('Open for another {{time}}', {
          time: formatSpan(Date.parse(reach.messengerOpenUntil) - now),
        })
      : t('This template is approved for any time'),
    sms: booking?.guestPhone && formatPhone(booking.guestPhone),
    email: booking?.guestEmail,
  };

  function renderChannel(channel) {
    const { icon, tone } = CHANNEL_STYLES[channel];
    const title = getChannelName(channel, booking);
    const obstacle = obstacleOn(channel, reach, now, outgoing);
    if (obstacle === 'no_platform') return null;
    if (obstacle) {
      const remedy = getRemedy(channel, obstacle);
      return (
        <Row
          key={channel}
          icon={icon}
          tone="grey"
          lines={5}
          title={title}
          detail={t(FAILURE_REASONS[obstacle])}
          detailTone="amber"
        >
          {/* Below the reason, which would be truncated beside it at a width of 360. */}
          {remedy && (
            <Button
              variant="text"
              small
              label={remedy.label}
              style={styles.remedy}
              onPress={closeAndRun(remedy.onPress)}
            />
          )}
        </Row>
      );
    }
    const chosen = channel === composer.channel;
    return (
      <Row
        key={channel}
        role="radio"
        aria-checked={chosen}
        icon={icon}
        tone={tone}
        title={title}
        detail={details[channel]}
        chevron={false}
        trailing={chosen && <Icon name="checkmark-circle" tone="emerald" size={22} />}
        onPress={closeAndRun(() => change({ channel }))}
      />
    );
  }

  return (
    <Sheet title={t('Send by')} icon="paper-plane-outline" onClose={onClose} {...rest}>
      <RowGroup>{CHANNELS.map(renderChannel)}</RowGroup>
    </Sheet>
  );
}
