import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {BatchRow} from '../../components/batch/BatchRow';
import {ScanActions} from '../../components/scan/ScanActions';
import {ScanHeader} from '../../components/scan/ScanHeader';
import {ScanIntroduction} from '../../components/scan/ScanIntroduction';
import {ScanRow} from '../../components/scan/ScanRow';
import {
  ErrorState,
  OfflineBanner,
  Screen,
  SectionHeading,
} from '../../components/shared';
import {useInterruptedJobId} from '../../hooks/useJobs';
import {useRecentScans} from '../../hooks/useScans';
import type {TabScreenProps} from '../../navigation/routes';
import {getErrorMessage} from '../../services/api/errors';
import {SPACING} from '../../theme';

export function ScanScreen({navigation}: TabScreenProps<'Scan'>): ReactElement {
  const {entries, query} = useRecentScans();
  const interruptedJobId = useInterruptedJobId();
  useEffect(() => {
    if (interruptedJobId) {
      navigation.navigate('Analyzing', {jobId: interruptedJobId});
    }
  }, [interruptedJobId, navigation]);

  const isEmpty = entries.length === 0;
  return (
    <Screen
      isScrollable={isEmpty}
      header={
        <>
          <ScanHeader />
          <OfflineBanner />
        </>
      }
      footer={<ScanActions />}>
      {isEmpty && query.isError && (
        <ErrorState
          title="Couldn't load your scans"
          message={getErrorMessage(query.error)}
          onRetry={query.refetch}
        />
      )}
      {isEmpty && query.isSuccess && <ScanIntroduction />}
      {!isEmpty && (
        <FlashList
          data={entries}
          keyExtractor={entry => entry.id}
          getItemType={entry => entry.type}
          // New scans are inserted at the top and must come into view.
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <View style={styles.heading}>
              <SectionHeading title="Recent scans" />
            </View>
          }
          renderItem={({item}) =>
            item.type === 'batch' ? (
              <BatchRow batch={item} />
            ) : (
              <ScanRow scan={item} />
            )
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingBottom: SPACING.md},
  heading: {padding: SPACING.lg, paddingBottom: SPACING.xs},
});
