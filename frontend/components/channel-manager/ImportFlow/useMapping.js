import { useMemo, useState } from 'react';
import { EXCLUDED_TARGETS, findMappingErrors, suggestMapping } from '#domain/rules/channel-manager.js';
import { useServer } from '@/contexts/WorkspaceContext';

/** An earlier exclusion stays selected, unless a skipped property has had a booking since. */
function getPreviousTarget({ importStatus, pendingBookingIds }) {
  if (importStatus === 'ignored') return 'ignore';
  return importStatus === 'skipped' && pendingBookingIds.length === 0 ? 'skip' : undefined;
}

/** The state of the mapping form. `onSaved` receives the ids of the properties that were queued. */
export function useMapping(properties, apartments, onSaved) {
  const { request, pull } = useServer();
  const [choices, setChoices] = useState({});
  const [isSaving, setSaving] = useState(false);
  const [problem, setProblem] = useState(null);
  const suggested = useMemo(() => suggestMapping(properties, apartments), [properties, apartments]);
  const mapping = Object.fromEntries(
    properties.map((property) => {
      const { externalId } = property;
      return [externalId, choices[externalId] ?? getPreviousTarget(property) ?? suggested[externalId]];
    }),
  );

  function setTarget({ externalId }, target) {
    setChoices({ ...choices, [externalId]: target });
    setProblem(null);
  }

  async function saveMapping() {
    setSaving(true);
    try {
      const saved = await request({
        method: 'post',
        url: '/connections/channel-manager/import',
        data: { mapping },
      });
      // Otherwise the progress screen would start from the previous import's "done".
      await pull();
      onSaved(saved.properties.filter(({ importStatus }) => importStatus === 'queued').map(({ id }) => id));
    } catch (error) {
      setProblem(error.message);
    }
    setSaving(false);
  }

  return {
    mapping,
    setTarget,
    saveMapping,
    isSaving,
    problem,
    errors: findMappingErrors(mapping),
    importCount: Object.values(mapping).filter((target) => !EXCLUDED_TARGETS.includes(target)).length,
  };
}
