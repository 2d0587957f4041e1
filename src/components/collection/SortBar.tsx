import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CollectionSort} from '../../services/replica/collectionQuery';
import {SPACING} from '../../theme';
import {AppIconButton, SegmentedControl} from '../shared';

const SORT_OPTIONS = [
  {value: 'date', label: 'Date'},
  {value: 'value', label: 'Value'},
  {value: 'grade', label: 'Grade'},
] as const;

function getReverseLabel({key, isDescending}: CollectionSort): string {
  const [lowEnd, highEnd] =
    key === 'date' ? ['oldest', 'newest'] : ['lowest', 'highest'];
  return `Show ${isDescending ? lowEnd : highEnd} first`;
}

interface SortBarProps {
  sort: CollectionSort;
  onChange: (sort: CollectionSort) => void;
}

export const SortBar = memo(({sort, onChange}: SortBarProps): ReactElement => {
  return (
    <View style={styles.bar}>
      <View style={styles.keys}>
        <SegmentedControl
          label="Sort by"
          options={SORT_OPTIONS}
          value={sort.key}
          onChange={key => onChange({key, isDescending: true})}
        />
      </View>
      <AppIconButton
        isRepeatable
        icon={sort.isDescending ? 'arrow-down' : 'arrow-up'}
        label={getReverseLabel(sort)}
        onPress={() => onChange({...sort, isDescending: !sort.isDescending})}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  keys: {flex: 1},
});
