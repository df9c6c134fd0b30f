import { useDeferredValue } from 'react';

/** Mounts its children in a background render, so that they do not delay the first frame after a tap. */
export default function Deferred({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
