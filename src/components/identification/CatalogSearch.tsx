import type {CardIdentity} from '@mintgauge/core';
import {type ReactElement, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useCatalogSearch} from '../../hooks/useCatalogSearch';
import {getErrorMessage} from '../../services/api/errors';
import {SPACING} from '../../theme';
import {Notice, Panel, SearchField} from '../shared';
import {PrintingList} from './PrintingList';

interface CatalogSearchProps {
  onSelect: (entry: CardIdentity) => void;
}

function SearchResults({
  searchText,
  onSelect,
}: CatalogSearchProps & {searchText: string}): ReactElement | null {
  const {
    data: results,
    error,
    isEnabled,
    isFetching,
  } = useCatalogSearch(searchText);
  if (!isEnabled) {
    return null;
  }
  if (error) {
    return <Notice tone="error" message={getErrorMessage(error)} />;
  }
  if (!results?.length) {
    return (
      <Notice
        message={
          isFetching ? 'Searching…' : 'No match. Fill in the details below.'
        }
      />
    );
  }
  return (
    <Panel isPadded={false}>
      <PrintingList printings={results} onSelect={onSelect} />
    </Panel>
  );
}

export function CatalogSearch({onSelect}: CatalogSearchProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const handleSelect = (entry: CardIdentity): void => {
    Keyboard.dismiss();
    setSearchText('');
    onSelect(entry);
  };
  return (
    <View style={styles.search}>
      <SearchField
        label="Search the catalog"
        placeholder="Find by name, set or number"
        text={searchText}
        onChange={setSearchText}
      />
      <SearchResults searchText={searchText} onSelect={handleSelect} />
    </View>
  );
}

const styles = StyleSheet.create({search: {gap: SPACING.sm}});
