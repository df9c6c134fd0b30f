import { createContext, use, useEffect, useId, useState } from 'react';

const OutletContext = createContext({});

/** An overlay covers the whole app, so each has an outlet, and the newest one draws the toast. */
export default function ToastOutlet() {
  const id = useId();
  const { toast, newest, setOutlets } = use(OutletContext);
  useEffect(() => {
    setOutlets?.((outlets) => [...outlets, id]);
    return () => setOutlets?.((outlets) => outlets.filter((other) => other !== id));
  }, [id, setOutlets]);
  return newest === id ? toast : null;
}

/** Draws `toast` over its children, or hands it to the overlay on top. */
export function ToastHost({ toast, children }) {
  const [outlets, setOutlets] = useState([]);
  return (
    <OutletContext value={{ toast, newest: outlets.at(-1), setOutlets }}>
      {children}
      {outlets.length === 0 && toast}
    </OutletContext>
  );
}
