import { useSelector } from 'react-redux';
import { getCompletions } from '#domain/rules/supplies/completions.js';
import { Chip } from '@/components/ui';
import { currentLanguage, t } from '@/locales';
import { selectKnownNames } from '@/store/selectors/supplies';
import { getSupplyStyle } from '../labels';

/** Chips that finish a supply's name. */
export default function Completions({ typed, onPick }) {
  const known = useSelector(selectKnownNames);
  return getCompletions(typed, known, currentLanguage()).map((name) => (
    <Chip
      key={name}
      label={name}
      aria-label={t('Add {{name}}', { name })}
      icon={getSupplyStyle({ name }).icon}
      onPress={() => onPick(name)}
    />
  ));
}
