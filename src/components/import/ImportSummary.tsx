import type {ImportResult} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import {formatCount} from '../../utils/formatters';
import {AppIcon, AppText, Panel, Tag} from '../shared';

interface ImportSummaryProps {
  fileName: string;
  preview: ImportResult;
}

export function ImportSummary({
  fileName,
  preview,
}: ImportSummaryProps): ReactElement {
  const {importedCount, duplicateCount, newFolderCount, rejectedRows} = preview;
  return (
    <Panel>
      <View style={styles.file}>
        <AppIcon name="file-delimited-outline" size={20} />
        <AppText
          variant="secondary"
          color="onSurfaceVariant"
          numberOfLines={1}
          style={styles.fileName}>
          {fileName}
        </AppText>
      </View>
      <AppText role="heading" aria-live="polite" variant="value">
        {importedCount === 0
          ? 'No new cards'
          : formatCount(importedCount, 'new card')}
      </AppText>
      {newFolderCount + duplicateCount + rejectedRows.length > 0 && (
        <View style={styles.tags}>
          {newFolderCount > 0 && (
            <Tag label={formatCount(newFolderCount, 'new folder')} />
          )}
          {duplicateCount > 0 && (
            <Tag
              label={`${formatCount(duplicateCount, 'card')} already in your collection`}
            />
          )}
          {rejectedRows.length > 0 && (
            <Tag
              tone="error"
              label={`${formatCount(rejectedRows.length, 'row')} can't be imported`}
            />
          )}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  file: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  fileName: {flex: 1},
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
});
