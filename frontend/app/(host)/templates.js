import { ascending } from '#domain/rules/order.js';
import { isAutomatic, TRIGGERS } from '#domain/rules/schedule.js';
import SectionHeader from '@/components/navigation/SectionHeader';
import PauseSwitch from '@/components/scheduling/PauseSwitch';
import TemplateRow from '@/components/templates/TemplateRow';
import { EmptyState, IconButton, List, Row, RowGroup, Screen, Section, Stack } from '@/components/ui';
import { useOpen, useSelectedId } from '@/hooks/useOpen';
import { useRecords } from '@/hooks/useRecords';
import { useRefresh } from '@/hooks/useRefresh';
import { t } from '@/locales';

const inOrderOfAStay = (a, b) =>
  TRIGGERS.indexOf(a.trigger) - TRIGGERS.indexOf(b.trigger) ||
  a.offsetHours - b.offsetHours ||
  ascending('name')(a, b);

const under = (heading, templates) =>
  templates.length > 0 ? [{ id: heading, heading }, ...templates.sort(inOrderOfAStay)] : [];

export default function TemplatesScreen() {
  const open = useOpen();
  const selectedId = useSelectedId();
  const refresh = useRefresh();
  const templates = useRecords('templates');

  const rows = [
    ...under(
      t('Automatic'),
      templates.filter(({ trigger }) => trigger !== 'manual'),
    ),
    ...under(
      t('Sent by hand'),
      templates.filter(({ trigger }) => trigger === 'manual'),
    ),
  ];
  const count = templates.filter(isAutomatic).length;
  const write = () => open('template');
  const browse = () => open('template-library');

  const header = (
    <SectionHeader
      page
      title={t('Templates')}
      subtitle={count > 0 ? t('{{count}} turned on', { count }) : undefined}
      actions={<IconButton icon="add" label={t('New template')} onPress={write} />}
    />
  );
  const shortcuts = (
    <Stack>
      <RowGroup>
        <Row
          icon="library-outline"
          tone="cyan"
          title={t('Library')}
          detail={t('Ready to use, in twelve languages')}
          selected={selectedId === 'template-library'}
          onPress={browse}
        />
      </RowGroup>
      <PauseSwitch />
    </Stack>
  );
  const empty = (
    <EmptyState
      icon="flash-outline"
      title={t('Write it once')}
      body={t('A template reaches each guest at the right time, in their own language.')}
      action={{ label: t('Open the library'), icon: 'library-outline', onPress: browse }}
      secondaryAction={{ label: t('Write your own'), onPress: write }}
    />
  );

  return (
    <Screen scroll={false} header={header}>
      <List
        inCard
        data={rows}
        isHeading={(row) => Boolean(row.heading)}
        header={rows.length > 0 ? shortcuts : undefined}
        empty={empty}
        renderItem={({ item }) =>
          item.heading ? (
            <Section title={item.heading} />
          ) : (
            <TemplateRow
              template={item}
              selected={item.id === selectedId}
              onPress={() => open('template', { id: item.id })}
            />
          )
        }
        {...refresh}
      />
    </Screen>
  );
}
