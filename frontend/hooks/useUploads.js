import { shallowEqual, useSelector } from 'react-redux';
import { useServer } from '@/contexts/WorkspaceContext';

/**
 * The files on their way to one place, which the `fields` of `POST /media` name. Gives the `waiting` and
 * `refused` ones, and `add(pickedFiles)`, by which each becomes a record of `type`.
 */
export function useUploads(type, fields) {
  const { uploads } = useServer();
  const goesHere = (entry) => Object.entries(fields).every(([name, value]) => entry.fields[name] === value);
  const entries = useSelector((state) => state.uploads.entries.filter(goesHere), shallowEqual);
  return {
    waiting: entries.filter(({ refusal }) => !refusal),
    refused: entries.filter(({ refusal }) => refusal),
    add: (files) => uploads.add(type, fields, files),
  };
}
