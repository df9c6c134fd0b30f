import { getDateInZone } from '#domain/rules/stays.js';
import { useNow } from '@/contexts/WorkspaceContext';
import { useWorkspace } from './useRecords';

/** Today's plain date in the workspace's zone. */
export const useToday = () => getDateInZone(useWorkspace().timeZone, useNow());
