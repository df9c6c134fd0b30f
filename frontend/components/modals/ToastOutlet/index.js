import { createContext, use, useEffect, useLayoutEffect, useState } from 'react';

// The value never changes, because React searches every mounted screen for the consumers of a changed context.
const SetOutletsContext = createContext(null);

/** An overlay covers the whole app, so each has an outlet, and the newest one draws the toast. */
export default function ToastOutlet() {
  const setOutlets = use(SetOutletsContext);
  const [toast, setToast] = useState(null);
  useEffect(() => {
    const outlet = { setToast };
    setOutlets?.((outlets) => [...outlets, outlet]);
    return () => setOutlets?.((outlets) => outlets.filter((other) => other !== outlet));
  }, [setOutlets]);
  return toast;
}

/** Draws `toast` over its children, or hands it to the overlay on top. */
export function ToastHost({ toast, children }) {
  const [outlets, setOutlets] = useState([]);
  const newestOutlet = outlets.at(-1);
  useLayoutEffect(() => {
    newestOutlet?.setToast(toast);
    return () => newestOutlet?.setToast(null);
  }, [newestOutlet, toast]);
  return (
    <SetOutletsContext value={setOutlets}>
      {children}
      {!newestOutlet && toast}
    </SetOutletsContext>
  );
}
