import { useSelector } from 'react-redux';
import { completionsFor } from '#domain/rules/supplies/completions.js';
import { Chip } from '@/components/ui';
import { currentLanguage, t } from '@/locales';
import { selectKnownNames } from '@/store/selectors/supplies';
import { supplyLook } from '../words';

/** Chips that finish a supply's name. */
export default function Completions({ typed, onPick }) {
  const known = useSelector(selectKnownNames);
  return completionsFor(typed, known, currentLanguage()).map((name) => (
    <Chip
      key={name}
      label={name}
      aria-label={t('Add {{name}}', { name })}
      icon={supplyLook({ name }).icon}
      onPress={() => onPick(name)}
    />
  ));
}
