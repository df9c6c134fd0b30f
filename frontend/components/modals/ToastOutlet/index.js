import { createContext, use, useEffect, useLayoutEffect, useState } from 'react';
import Toast from '../Toast';

// The value never changes, because React searches every mounted screen for the consumers of a changed context.
const SetOutletsContext = createContext(null);

/** An overlay covers the whole app, so each has an outlet for the toasts that are raised while it is on top. */
export default function ToastOutlet() {
  const setOutlets = use(SetOutletsContext);
  const [toast, setToast] = useState(null);
  useEffect(() => {
    const outlet = { setToast };
    setOutlets?.((outlets) => [...outlets, outlet]);
    return () => setOutlets?.((outlets) => outlets.filter((other) => other !== outlet));
  }, [setOutlets]);
  // A sheet's fields and buttons are at the bottom of the window.
  return toast && <Toast {...toast} isAtTop />;
}

/**
 * Draws a Toast with the props `toast` over its children, or in the topmost overlay. An overlay that opens later
 * covers the toast, whose action would otherwise lie on one of the overlay's buttons.
 */
export function ToastHost({ toast, children }) {
  const [outlets, setOutlets] = useState([]);
  const [snapshot, setSnapshot] = useState({ toast, outlets });
  if (snapshot.toast !== toast) setSnapshot({ toast, outlets });
  const outlet = snapshot.outlets.findLast((candidate) => outlets.includes(candidate));

  useLayoutEffect(() => {
    outlet?.setToast(toast);
    return () => outlet?.setToast(null);
  }, [outlet, toast]);

  return (
    <SetOutletsContext value={setOutlets}>
      {children}
      {toast && !outlet && <Toast {...toast} />}
    </SetOutletsContext>
  );
}
