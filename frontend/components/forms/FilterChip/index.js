import { useState } from 'react';
import { ChoiceSheet } from '@/components/modals';
import { Chip } from '@/components/ui';

/** A chip that picks one of `options`, or null under `allLabel`. */
export default function FilterChip({ label, icon, allLabel, options, value, onChange }) {
  const [isOpen, setOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        menu
        selected={Boolean(selectedOption)}
        label={selectedOption?.label ?? label}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet
        open={isOpen}
        onClose={() => setOpen(false)}
        title={label}
        icon={icon}
        options={[{ value: null, label: allLabel }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
