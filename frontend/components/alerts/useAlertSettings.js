import { useRef, useState } from 'react';
import { workspaces } from '#domain/records/workspaces.js';
import { applyEdit } from '#domain/rules/merge.js';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useWorkspace } from '@/hooks/useRecords';

/** The `settings`, and `save(edit)`. An edit shows at once, is sent in its turn, and goes back if it fails. */
export function useAlertSettings() {
  const workspace = useWorkspace();
  const writes = useWrites();
  const attempt = useAttempt();
  const [unsaved, setUnsaved] = useState([]);
  const lastSave = useRef(Promise.resolve());

  function save(edit) {
    setUnsaved((edits) => [...edits, edit]);
    lastSave.current = lastSave.current.then(async () => {
      await attempt(writes.edit('workspaces', workspace.id, edit));
      setUnsaved((edits) => edits.slice(1));
    });
  }
  return { settings: unsaved.reduce((shown, edit) => applyEdit(workspaces, shown, edit), workspace), save };
}
