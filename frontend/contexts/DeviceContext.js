import { createContext, use } from 'react';

export const DeviceContext = createContext(null);

/** The phone's or browser's services, as the entry point handed them in. */
export const useDevice = () => use(DeviceContext);
