import { useEffect, useState } from 'react';
import { PDF } from '#domain/rules/files.js';
import { useServer } from '@/contexts/WorkspaceContext';
import { useIsOffline } from '@/hooks/useRecords';

/** `{ pageCount }` of a PDF once it is known, or the `{ error }`. Empty for an image. */
export function usePdfPages({ id, mimeType }) {
  const { request } = useServer();
  const isOffline = useIsOffline();
  const [result, setResult] = useState({});
  const shouldFetch = mimeType === PDF && !result.pageCount;

  useEffect(() => {
    if (shouldFetch) request({ url: `/media/${id}/pages` }).then(setResult, (error) => setResult({ error }));
    // `isOffline` is a dependency so that reconnecting retries.
  }, [request, id, shouldFetch, isOffline]);
  return result;
}
