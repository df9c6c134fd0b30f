import { reachOf } from '#domain/rules/fallback.js';
import { useWorkspace } from './useRecords';

/** What decides which channels reach a thread's guest. */
export const useReach = ({ booking, conversation }) =>
  reachOf({ workspace: useWorkspace(), booking, conversation });
