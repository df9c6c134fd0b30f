import { useState } from 'react';
import { templates } from '#domain/records/templates.js';
import { useDevice } from '@/contexts/DeviceContext';
import { useWrites } from '@/contexts/WorkspaceContext';
import { formSchemaOf, useServerForm } from '@/hooks/useServerForm';
import { currentLanguage, t } from '@/locales';
import { asTemplate } from '../useDraft';
import { useQuestions } from '../useQuestions';

const schema = formSchemaOf({ ...templates, check: (values) => templates.check(asTemplate(values)) });

const getBlankValues = () => ({
  ...templates.defaults,
  name: '',
  bodies: { [currentLanguage()]: '' },
  subjects: {},
});

const getFormValues = (template) => ({
  ...Object.fromEntries(Object.keys(getBlankValues()).map((field) => [field, template[field]])),
  bodies: Object.fromEntries(template.languages.map((code) => [code, template.bodies[code]])),
});

// An automatic copy starts off, or guests would get the same words twice.
const getCopyValues = (template) => ({
  ...getFormValues(template),
  name: t('{{name}} (copy)', { name: template.name }),
  active: template.trigger === 'manual',
});

const getChangedTexts = (map, before) =>
  Object.fromEntries(Object.entries(map).filter(([code, text]) => text !== before[code]));

export function useTemplateForm({ saved, original }) {
  const writes = useWrites();
  const { askSendLate } = useQuestions();
  const [id] = useState(useDevice().newId);
  const [initial] = useState(
    () => (saved && getFormValues(saved)) ?? (original && getCopyValues(original)) ?? getBlankValues(),
  );

  async function onSubmit(values, changed) {
    // A host who has just turned it off has answered.
    const answer = 'sendLate' in changed ? {} : await askSendLate(asTemplate(values));
    if (!saved) return writes.create('templates', { ...values, ...answer, id });
    // Only the languages written here, so that a colleague's work on another is kept.
    const bodies = getChangedTexts(values.bodies, initial.bodies);
    const subjects = getChangedTexts(values.subjects, initial.subjects);
    return writes.edit('templates', saved.id, { ...changed, ...answer, bodies, subjects });
  }

  return useServerForm({ schema, initial, onSubmit });
}
