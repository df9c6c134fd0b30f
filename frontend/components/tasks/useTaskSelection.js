import { useState } from 'react';
import { useAndroidBack } from '@/hooks/useAndroidBack';

/** Multiple selection over a list's `rows`. Tasks that a filter hides are not part of the selected `tasks`. */
export function useTaskSelection(rows) {
  const [selectedIds, setSelectedIds] = useState(null);
  const isActive = selectedIds !== null;
  const endSelection = () => setSelectedIds(null);
  useAndroidBack(isActive ? endSelection : undefined);

  function setSelected(tasks, isSelected) {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      for (const { id } of tasks) {
        if (isSelected) nextIds.add(id);
        else nextIds.delete(id);
      }
      return nextIds;
    });
  }

  return {
    isActive,
    tasks: selectedIds ? rows.filter(({ id }) => selectedIds.has(id)) : [],
    isSelected: ({ id }) => Boolean(selectedIds?.has(id)),
    setSelected,
    startSelection: () => setSelectedIds(new Set()),
    endSelection,
  };
}
