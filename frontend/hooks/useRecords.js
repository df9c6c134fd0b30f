import { shallowEqual, useSelector } from 'react-redux';
import { rightsOf } from '#domain/records/members.js';
import { selectIsOffline, selectMe, selectWorkspace } from '@/store/selectors/account';
import { selectRecord, selectRecords, selectRecordsBy } from '@/store/selectors/records';

export const useRecord = (type, id) => useSelector((state) => selectRecord(state, type, id));

export const useRecords = (type) => useSelector((state) => selectRecords(state, type));

export const useRecordsBy = (type, field, value) =>
  useSelector((state) => selectRecordsBy(state, type, field, value), shallowEqual);

export const useMe = () => useSelector(selectMe);

export const useRights = () => rightsOf(useMe());

export const useWorkspace = () => useSelector(selectWorkspace);

export const useIsOffline = () => useSelector(selectIsOffline);
