import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectPropertiesByName } from '@/store/selectors/apartments';
import ImportProgress from './ImportProgress';
import MappingForm from './MappingForm';

/** Matches properties to apartments, then shows the import's progress. An import that is running is resumed. */
export default function ImportFlow({ subtitles = {}, onBack, onFinish }) {
  const properties = useSelector(selectPropertiesByName);
  const [importedIds, setImportedIds] = useState(() =>
    properties.filter(({ importStatus }) => importStatus === 'queued').map(({ id }) => id),
  );

  if (importedIds.length > 0) {
    const imported = properties.filter(({ id }) => importedIds.includes(id));
    return <ImportProgress properties={imported} subtitle={subtitles.progress} onFinish={onFinish} />;
  }
  return (
    <MappingForm
      properties={properties}
      subtitle={subtitles.mapping}
      onBack={onBack}
      onSaved={(queuedIds) => (queuedIds.length > 0 ? setImportedIds(queuedIds) : onFinish())}
    />
  );
}
