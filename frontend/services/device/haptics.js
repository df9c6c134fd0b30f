import { selectionAsync } from 'expo-haptics';

/** A light tick under the finger. A device that has none stays still. */
export const hapticTick = () => void selectionAsync().catch(() => {});
