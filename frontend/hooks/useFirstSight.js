import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Gives, by id, each record as it was when it first appeared on this visit to the screen. Rows that are placed by
 * that stay under the finger, however their records change.
 */
export function useFirstSight(records) {
  const focused = useIsFocused();
  const [visit, setVisit] = useState({ focused, seen: {} });
  const isSameVisit = visit.focused === focused;
  if (isSameVisit && records.every(({ id }) => id in visit.seen)) return visit.seen;

  const seen = {
    ...Object.fromEntries(records.map((record) => [record.id, record])),
    ...(isSameVisit && visit.seen),
  };
  setVisit({ focused, seen });
  return seen;
}
