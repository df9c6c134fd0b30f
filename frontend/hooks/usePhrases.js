import { useEffect, useState } from 'react';
import { loadPhrasesIn } from '#domain/phrases/index.js';

/** The library's `phrases` by language, null while they load. A browser fetches them, which may have `failed`. */
export function usePhrases(languages) {
  const wanted = languages.join(' ');
  const [loaded, setLoaded] = useState(null);
  const current = loaded?.wanted === wanted ? loaded : null;

  useEffect(() => {
    if (current) return undefined;
    let stillWanted = true;
    loadPhrasesIn(wanted.split(' ').filter(Boolean))
      .catch(() => null)
      .then((phrases) => stillWanted && setLoaded({ wanted, phrases }));
    return () => {
      stillWanted = false;
    };
  }, [wanted, current]);

  return {
    phrases: current?.phrases ?? null,
    failed: current?.phrases === null,
    retry: () => setLoaded(null),
  };
}
