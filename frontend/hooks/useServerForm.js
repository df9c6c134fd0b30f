import { zodResolver } from '@hookform/resolvers/zod';
import { get, useForm } from 'react-hook-form';
import { useUnsavedInput } from './useUnsavedInput';

/**
 * A form that is checked by the server's own `schema`. `onSubmit(values, changed)` gets the clean values, and those
 * that were changed. If the server refuses, its reason shows beside the field that it names, and nothing is cleared.
 */
export function useServerForm({ schema, initial, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: initial });
  const { dirtyFields, isDirty, isSubmitting, errors } = form.formState;
  useUnsavedInput(isDirty);

  function showRefusal({ fields = {}, message }) {
    const onForm = Object.keys(fields).filter((name) => get(form.getValues(), name) !== undefined);
    onForm.forEach((name, index) =>
      form.setError(name, { message: fields[name] }, { shouldFocus: index === 0 }),
    );
    if (onForm.length === 0) form.setError('root.server', { message });
  }

  /** Resolves to whether it was saved. */
  async function submit() {
    if (isSubmitting) return false;
    let saved = false;
    await form.handleSubmit((values) => {
      const changed = Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name]));
      return onSubmit(values, changed).then(() => (saved = true), showRefusal);
    })();
    return saved;
  }

  return {
    control: form.control,
    setValue: form.setValue,
    getValues: form.getValues,
    reset: form.reset,
    submit,
    busy: isSubmitting,
    dirty: isDirty,
    problem: errors.root?.server?.message,
  };
}

/** A record type's rules for a form: those of each field, then those across fields. */
export const formSchemaOf = (type) =>
  type.createSchema.superRefine(
    (values, context) => {
      for (const [field, message] of Object.entries(type.check(values) ?? {})) {
        context.addIssue({ code: 'custom', path: [field], message });
      }
    },
    { when: ({ issues }) => issues.length === 0 },
  );
