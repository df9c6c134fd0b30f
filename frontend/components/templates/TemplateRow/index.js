import { Row, SwitchTrack, Tappable, Text } from '@/components/ui';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { t } from '@/locales';
import { getLanguageName } from '@/locales/names';
import { useQuestions } from '../useQuestions';
import { formatChannels, formatTiming, TRIGGER_STYLES } from '../labels';
import styles from './styles';

const MOST_LANGUAGES_NAMED = 3;

function ActiveSwitch({ template }) {
  const writes = useWrites();
  const attempt = useAttempt();
  const { askToTurnOn } = useQuestions();
  const { id, name, active } = template;

  async function toggle() {
    const edit = active
      ? { active: false }
      : await askToTurnOn(template, {
          title: t('Turn on “{{name}}”?', { name }),
          confirmLabel: t('Turn on'),
        });
    if (edit)
      attempt(writes.edit('templates', id, edit), active && t('Turned off. Its queued messages won’t go.'));
  }

  return (
    <Tappable
      role="switch"
      aria-checked={active}
      label={t('Send “{{name}}” automatically', { name })}
      onPress={toggle}
      style={styles.switch}
    >
      <SwitchTrack value={active} />
    </Tappable>
  );
}

export default function TemplateRow({ template, ...rest }) {
  const { name, trigger, active, languages, channels } = template;
  const { icon, tone } = TRIGGER_STYLES[trigger];
  const manual = trigger === 'manual';
  return (
    <Row
      icon={icon}
      tone={active ? tone : 'grey'}
      title={name}
      detail={manual ? formatChannels(channels) : formatTiming(template)}
      action={manual ? undefined : <ActiveSwitch template={template} />}
      {...rest}
    >
      <Text variant="caption" lines={1}>
        {languages.length > MOST_LANGUAGES_NAMED
          ? t('{{count}} languages', { count: languages.length })
          : languages.map(getLanguageName).join(', ')}
      </Text>
    </Row>
  );
}
