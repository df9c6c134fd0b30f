import { useEffect, useState } from 'react';
import { loadPhrasesIn } from '#domain/phrases/index.js';

/** The library's `phrases` by language, null while they load. A browser fetches them, which may have `failed`. */
export function usePhrases(languages) {
  const key = languages.join(' ');
  const [lastResult, setLastResult] = useState(null);
  const result = lastResult?.key === key ? lastResult : null;

  useEffect(() => {
    if (result || !key) return undefined;
    let isCurrent = true;
    loadPhrasesIn(key.split(' '))
      .catch(() => null)
      .then((phrases) => isCurrent && setLastResult({ key, phrases }));
    return () => {
      isCurrent = false;
    };
  }, [key, result]);

  return {
    phrases: result?.phrases ?? null,
    failed: result?.phrases === null,
    retry: () => setLastResult(null),
  };
}
