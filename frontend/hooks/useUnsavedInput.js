import { useEffect } from 'react';
import { registerUnsavedInput } from '@/services/unsaved-input';

/** While `hasUnsavedInput` is true, defers a language change from another device, which remounts the screens. */
export function useUnsavedInput(hasUnsavedInput) {
  useEffect(() => (hasUnsavedInput ? registerUnsavedInput() : undefined), [hasUnsavedInput]);
}
