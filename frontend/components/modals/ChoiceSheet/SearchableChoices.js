import { weakMapMemoize } from '@reduxjs/toolkit';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useRef, useState } from 'react';
import { View } from 'react-native';
import { foldText } from '#domain/rules/text.js';
import EmptyState from '@/components/ui/EmptyState';
import ListCell from '@/components/ui/ListCell';
import { VIRTUALIZATION_PROPS } from '@/components/ui/List/virtualization';
import SearchField from '@/components/ui/SearchField';
import { t } from '@/locales';
import styles from './styles';

// Folded at the first search, not on opening: there may be thousands of options.
const getSearchTexts = weakMapMemoize((option) => ({
  label: foldText(option.label),
  words: foldText([option.label, option.detail, option.keywords].flat().join(' ')),
}));

const moveToFront = (options, predicate) => [
  ...options.filter(predicate),
  ...options.filter((option) => !predicate(option)),
];

/** Labels that start with `search` come first or, before any search, the `pinned` values. */
function findMatches(options, search, pinned) {
  if (!search) return moveToFront(options, (option) => pinned.includes(option.value));
  const terms = search.split(' ');
  const matches = options.filter((option) =>
    terms.every((term) => getSearchTexts(option).words.includes(term)),
  );
  return moveToFront(matches, (option) => getSearchTexts(option).label.startsWith(search));
}

export default function SearchableChoices({ options, chosen, renderChoice }) {
  const list = useRef(null);
  const [search, setSearch] = useState('');
  // Fixed on opening, so that a row does not jump away as it is ticked.
  const [pinned] = useState(chosen);
  // The sheet has a fixed height, so it can start to open before its rows are rendered.
  const showsList = useDeferredValue(true, false);

  const searchFor = (text) => {
    setSearch(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('Search')} value={search} onChange={searchFor} />
      </View>
      {showsList && (
        <FlashList
          CellRendererComponent={ListCell}
          {...VIRTUALIZATION_PROPS}
          ref={list}
          data={findMatches(options, foldText(search), pinned)}
          keyExtractor={(option) => String(option.value)}
          renderItem={({ item }) => renderChoice(item)}
          ListEmptyComponent={
            <EmptyState
              icon="search"
              tone="grey"
              title={t('Nothing matches')}
              body={t('Check the spelling, or try fewer letters.')}
            />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.longList}
        />
      )}
    </>
  );
}
