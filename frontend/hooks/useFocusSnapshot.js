import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Gives, by id, each record as it was when it first appeared on this visit to the screen. Rows that are placed by
 * that stay under the finger, however their records change.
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
