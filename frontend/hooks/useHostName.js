import { useRecord, useWorkspace } from './useRecords';

/** The value of `{host_name}`: the owner's name, whoever sends the message. */
export const useHostName = () => useRecord('members', useWorkspace().ownerId).displayName;
