import type {RejectedRow} from '@mintgauge/core';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {AppButton, AppText, Section} from '../shared';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 50;

export function RejectedRowsSection({
  rows,
}: {
  rows: readonly RejectedRow[];
}): ReactElement | null {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title={`Rows left out (${rows.length})`}>
      {rows.slice(0, visibleCount).map(({line, reason}) => (
        <View key={line} accessible>
          <AppText variant="strong" color="error">
            Line {line}
          </AppText>
          <AppText variant="secondary">{reason}</AppText>
        </View>
      ))}
      {visibleCount < rows.length && (
        <AppButton
          variant="text"
          label={`Show ${Math.min(PAGE_ROW_COUNT, rows.length - visibleCount)} more`}
          onPress={() => setVisibleCount(visibleCount + PAGE_ROW_COUNT)}
        />
      )}
      <AppText variant="caption" color="onSurfaceVariant">
        You can correct the file and import it again. Only its new rows are
        added.
      </AppText>
    </Section>
  );
}
