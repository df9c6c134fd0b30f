import { createContext, use } from 'react';

export const AccountContext = createContext(null);

/** `requestAccess`, `askForCode`, `signIn`, `switchWorkspace` and `signOut`. */
export const useAccount = () => use(AccountContext);
