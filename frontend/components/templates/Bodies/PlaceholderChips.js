import { PLACEHOLDERS } from '#domain/rules/placeholders.js';
import { Chip, ChipRow, Deferred } from '@/components/ui';
import { t } from '@/locales';

// As many as fit a phone's width. The rest mount after the first frame.
const VISIBLE_CHIP_COUNT = 4;

export default function PlaceholderChips({ onInsert }) {
  const chips = Object.entries(PLACEHOLDERS).map(([name, { label }]) => (
    <Chip key={name} icon="add" label={t(label)} onPress={() => onInsert(name)} />
  ));
  return (
    <ChipRow>
      {chips.slice(0, VISIBLE_CHIP_COUNT)}
      <Deferred>{chips.slice(VISIBLE_CHIP_COUNT)}</Deferred>
    </ChipRow>
  );
}
