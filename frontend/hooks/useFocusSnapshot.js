import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Returns, by id, each record as it was when it first appeared since the screen gained focus. Rows that are
 * ordered by this snapshot stay under the finger when their records change.
 */
export function useFocusSnapshot(records) {
  const isFocused = useIsFocused();
  const [visit, setVisit] = useState({ focused: isFocused, seen: {} });
  const isSameVisit = visit.focused === isFocused;
  if (isSameVisit && records.every(({ id }) => id in visit.seen)) return visit.seen;

  const seen = {
    ...Object.fromEntries(records.map((record) => [record.id, record])),
    ...(isSameVisit && visit.seen),
  };
  setVisit({ focused: isFocused, seen });
  return seen;
}
