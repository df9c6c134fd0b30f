// Counts the mounted inputs and forms whose content a remount of the screens would discard.
let unsavedInputCount = 0;
const pendingResolvers = [];

/** Returns the function that unregisters the input. */
export function registerUnsavedInput() {
  unsavedInputCount += 1;
  return () => {
    unsavedInputCount -= 1;
    pendingResolvers.splice(0).forEach((resolve) => resolve());
  };
}

export async function waitUntilNoUnsavedInput() {
  while (unsavedInputCount > 0) await new Promise((resolve) => pendingResolvers.push(resolve));
}
