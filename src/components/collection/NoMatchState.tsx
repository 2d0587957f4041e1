import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import {AppButton, EmptyState} from '../shared';

export function NoMatchState({
  onClearFilters,
}: {
  onClearFilters: () => void;
}): ReactElement {
  return (
    <View style={styles.container}>
      <EmptyState
        icon="magnify"
        title="No cards match"
        message="Try another search, or show every card.">
        <AppButton
          variant="secondary"
          label="Clear filters"
          onPress={onClearFilters}
        />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({container: {paddingTop: SPACING.xxl}});
