import { useEffect, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useServer } from '@/contexts/WorkspaceContext';

/**
 * The uploads of `type` whose `POST /media` fields match `fields`: the `waiting` and the `refused` ones.
 * `add(pickedFiles)` queues more.
 */
export function useUploads(type, fields) {
  const { uploads } = useServer();
  const matchesTarget = (entry) =>
    entry.type === type && Object.entries(fields).every(([name, value]) => entry.fields[name] === value);
  const entries = useSelector((state) => state.uploads.entries.filter(matchesTarget), shallowEqual);
  return {
    waiting: entries.filter(({ refusal }) => !refusal),
    refused: entries.filter(({ refusal }) => refusal),
    add: (files) => uploads.add(type, fields, files),
  };
}

/** The progress of the upload `id` from 0 to 1, or null while it is not being sent. */
export const useUploadProgress = (id) =>
  useSelector(({ uploads: { sending } }) => (sending?.id === id ? sending.progress : null));

/** The local URI of the upload `id`'s file, or null until it is known. */
export function useUploadUri(id) {
  const { uploads } = useServer();
  const [uri, setUri] = useState(null);
  useEffect(() => void uploads.getUri(id).then(setUri), [uploads, id]);
  return uri;
}
