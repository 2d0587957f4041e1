import type {ImportResult} from '@mintgauge/core';
import {partition} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import {AppIcon, AppText, Section} from '../shared';

/** Shows the card field that each of the file's columns fills. */
export function ColumnsSection({
  columns,
}: Pick<ImportResult, 'columns'>): ReactElement {
  const [usedColumns, ignoredColumns] = partition(
    columns,
    ({target}) => target !== null,
  );
  return (
    <Section title="Columns">
      {usedColumns.map(({header, target}) => (
        <View
          key={header}
          accessible
          role="group"
          aria-label={`${header} becomes ${target}`}
          style={styles.row}>
          <AppText
            variant="secondary"
            color="onSurfaceVariant"
            style={styles.name}>
            {header}
          </AppText>
          <AppIcon name="arrow-right" size={16} />
          <AppText variant="strong" style={styles.name}>
            {target}
          </AppText>
        </View>
      ))}
      {ignoredColumns.length > 0 && (
        <AppText variant="caption" color="onSurfaceVariant">
          Not imported: {ignoredColumns.map(({header}) => header).join(', ')}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  name: {flex: 1},
});
