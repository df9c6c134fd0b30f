import { useState } from 'react';
import { MAX_CHECKLIST_ITEMS } from '#domain/records/tasks.js';
import { moveItem } from '#domain/rules/gallery.js';
import { Button, Field, IconButton, Labelled, Stack } from '@/components/ui';
import { useDevice } from '@/contexts/DeviceContext';
import { t } from '@/locales';
import { translateChecklistStep } from '../labels';

/** Edits checklist items (`{ id, text }`). While there are none, it offers the texts in `suggestions`. */
export default function ChecklistField({ value: items, onChange, error, hint, suggestions }) {
  const { newId } = useDevice();
  const [focusedId, setFocusedId] = useState(null);
  const isFull = items.length >= MAX_CHECKLIST_ITEMS;

  function addItem() {
    const item = { id: newId(), text: '' };
    setFocusedId(item.id);
    onChange([...items, item]);
  }

  /** Each line break, typed or pasted, starts another item. */
  function setItemText(id, text) {
    const [firstLine, ...otherLines] = text.split(/\r?\n/);
    const addedItems = otherLines.map((line) => ({ id: newId(), text: line }));
    if (addedItems.length > 0) setFocusedId(addedItems.at(-1).id);
    onChange(items.flatMap((item) => (item.id === id ? [{ id, text: firstLine }, ...addedItems] : item)));
  }

  const removeItem = (id) => onChange(items.filter((item) => item.id !== id));
  const moveItemUp = (index) => onChange(moveItem(items, index, index - 1));
  const applySuggestions = () => onChange(suggestions.map((text) => ({ id: newId(), text })));

  return (
    <Labelled error={error} hint={hint}>
      <Stack gap="sm">
        {items.map(({ id, text }, index) => (
          <Field
            key={id}
            compact
            multiline
            label={t('Step {{number}}', { number: index + 1 })}
            placeholder={t('What needs doing?')}
            value={translateChecklistStep({ text })}
            autoFocus={id === focusedId}
            onChange={(nextText) => setItemText(id, nextText)}
            trailing={
              <Stack row gap="none">
                {index > 0 && (
                  <IconButton
                    variant="plain"
                    tone="muted"
                    icon="arrow-up"
                    label={t('Move step {{number}} up', { number: index + 1 })}
                    onPress={() => moveItemUp(index)}
                  />
                )}
                <IconButton
                  variant="plain"
                  tone="muted"
                  icon="close"
                  label={t('Remove step {{number}}', { number: index + 1 })}
                  onPress={() => removeItem(id)}
                />
              </Stack>
            }
          />
        ))}
        {suggestions && items.length === 0 && (
          <Button
            variant="secondary"
            icon="sparkles-outline"
            label={t('Use the standard checklist')}
            onPress={applySuggestions}
          />
        )}
        <Button variant="secondary" icon="add" label={t('Add step')} disabled={isFull} onPress={addItem} />
      </Stack>
    </Labelled>
  );
}
