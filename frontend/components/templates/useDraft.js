import { useWatch } from 'react-hook-form';

/** The form's values as the record that they would make: a language with no text is not written. */
export function asTemplate(values) {
  const written = Object.entries(values.bodies).flatMap(([code, text]) =>
    text?.trim() ? [[code, text.trim()]] : [],
  );
  return { ...values, bodies: Object.fromEntries(written), languages: written.map(([code]) => code) };
}

export const useDraft = ({ control }) => asTemplate(useWatch({ control }));
