import { weakMapMemoize } from '@reduxjs/toolkit';
import { FlashList } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { foldText } from '#domain/rules/text.js';
import Deferred from '@/components/ui/Deferred';
import EmptyState from '@/components/ui/EmptyState';
import ListCell from '@/components/ui/ListCell';
import { useProgressiveItems } from '@/components/ui/List/useProgressiveItems';
import { VIRTUALIZATION_PROPS } from '@/components/ui/List/virtualization';
import SearchField from '@/components/ui/SearchField';
import { t } from '@/locales';
import styles from './styles';

// Such as a country's flag.
const LEADING_SYMBOLS = /^[^\p{L}\p{N}]+/u;

// Folded at the first search, not on opening: there may be thousands of options.
const getSearchTexts = weakMapMemoize((option) => ({
  label: foldText(option.label).replace(LEADING_SYMBOLS, ''),
  words: foldText([option.label, option.detail, option.keywords].flat().join(' ')),
}));

const moveToFront = (options, predicate) => [
  ...options.filter(predicate),
  ...options.filter((option) => !predicate(option)),
];

// A calling code is typed with or without its plus sign.
const hasWordWithPrefix = (text, prefix) => text.includes(` ${prefix}`) || text.includes(`+${prefix}`);

/** Labels that start with `search` come first, then options with a word that does. Without a search, `pinnedValues` do. */
function findMatches(options, search, pinnedValues) {
  if (!search) return moveToFront(options, (option) => pinnedValues.includes(option.value));
  const terms = search.split(' ');
  const matches = options.filter((option) =>
    terms.every((term) => getSearchTexts(option).words.includes(term)),
  );
  const rankedMatches = moveToFront(matches, (option) =>
    hasWordWithPrefix(getSearchTexts(option).words, search),
  );
  return moveToFront(rankedMatches, (option) => getSearchTexts(option).label.startsWith(search));
}

function ChoiceList({ ref, options, renderChoice }) {
  const items = useProgressiveItems(options);
  return (
    <FlashList
      CellRendererComponent={ListCell}
      {...VIRTUALIZATION_PROPS}
      ref={ref}
      data={items}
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
  );
}

export default function SearchableChoices({ options, selectedValues, renderChoice }) {
  const list = useRef(null);
  const [search, setSearch] = useState('');
  // Fixed on opening, so that a row does not jump away as it is ticked.
  const [pinnedValues] = useState(selectedValues);

  const changeSearch = (text) => {
    setSearch(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('Search')} value={search} onChange={changeSearch} />
      </View>
      {/* The sheet has a fixed height, so it can start to open before its rows are rendered. */}
      <Deferred>
        <ChoiceList
          ref={list}
          options={findMatches(options, foldText(search), pinnedValues)}
          renderChoice={renderChoice}
        />
      </Deferred>
    </>
  );
}
