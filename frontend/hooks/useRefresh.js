import { useState } from 'react';
import { useServer } from '@/contexts/WorkspaceContext';
import { useAttempt } from './useAttempt';

/** The props for pulling a list down to refresh it. */
export function useRefresh() {
  const { pull } = useServer();
  const attempt = useAttempt();
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await attempt(pull());
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
