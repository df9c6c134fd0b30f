import { useWatch } from 'react-hook-form';
import { Chip, ChipRow } from '@/components/ui';
import { t } from '@/locales';

export const useProvider = ({ control }) => useWatch({ control, name: 'provider' });

/** Sets a form's `provider`, which picks the instructions and is not sent to the server. */
export default function ProviderChips({ form, providers, onChange }) {
  const chosen = useProvider(form);
  return (
    <ChipRow wrap>
      {Object.entries(providers).map(([key, { label }]) => (
        <Chip
          key={key}
          label={t(label)}
          selected={key === chosen}
          onPress={() => {
            form.setValue('provider', key);
            if (key !== chosen) onChange(key);
          }}
        />
      ))}
    </ChipRow>
  );
}
