import { useState } from 'react';
import { templates } from '#domain/records/templates.js';
import { exampleStay } from '#domain/rules/example-stay.js';
import { fillIn } from '#domain/rules/placeholders.js';
import { Button, Card, IconTile, Pill, Stack, Text } from '@/components/ui';
import { useDevice } from '@/contexts/DeviceContext';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { t } from '@/locales';
import GuestBubble from '../GuestBubble';
import { useQuestions } from '../useQuestions';
import { formatTiming, TRIGGER_STYLES } from '../labels';

/** One of the library's templates, as a guest would read it in `language`. */
export default function StarterCard({ starter, language }) {
  const writes = useWrites();
  const attempt = useAttempt();
  const today = useToday();
  const { askToTurnOn } = useQuestions();
  // One id for every try, so that adding again after a lost answer sends no guest the message twice.
  const [id] = useState(useDevice().newId);
  const name = t(starter.name);
  const added = useRecords('templates').some(
    (own) => own.name === name || own.bodies.en === starter.bodies.en,
  );
  const { icon, tone } = TRIGGER_STYLES[starter.trigger];

  async function add() {
    const template = { ...templates.defaults, ...starter, id, name };
    const answers = await askToTurnOn(template, {
      title: t('Add “{{name}}”?', { name }),
      confirmLabel: t('Add and turn on'),
    });
    if (answers)
      attempt(writes.create('templates', { ...template, ...answers }), t('“{{name}}” is on.', { name }));
  }

  return (
    <Card>
      <Stack row>
        <IconTile icon={icon} tone={tone} />
        <Stack grow gap="xxs">
          <Text variant="strong" role="heading" aria-level={2}>
            {name}
          </Text>
          <Text variant="detail">{formatTiming(starter)}</Text>
        </Stack>
        {added ? (
          <Pill label={t('Added')} icon="checkmark" tone="emerald" />
        ) : (
          <Button
            small
            variant="secondary"
            label={t('Add')}
            aria-label={t('Add {{name}}', { name })}
            onPress={add}
          />
        )}
      </Stack>
      <GuestBubble body={fillIn(starter.bodies[language], exampleStay(today), language).text} />
    </Card>
  );
}
