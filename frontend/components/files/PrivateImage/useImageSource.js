import { useEffect, useState } from 'react';
import { useServer } from '@/contexts/WorkspaceContext';

/** The authorised `source` for a server `path`. The first load error is retried with a new token. */
export function useImageSource(path) {
  const { privateFiles } = useServer();
  const [source, setSource] = useState(null);
  const [failedSource, setFailedSource] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    privateFiles.getImageSource(path, failedSource).then(setSource, () => setHasFailed(true));
  }, [privateFiles, path, failedSource]);

  function handleError() {
    if (failedSource) return setHasFailed(true);
    setFailedSource(source);
    setSource(null);
  }
  return { source, hasFailed, isRetry: Boolean(failedSource), handleError };
}
