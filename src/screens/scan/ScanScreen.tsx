import {FlashList} from '@shopify/flash-list';
import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {CardRow} from '../../components/cards/CardRow';
import {JobRow} from '../../components/scan/JobRow';
import {ScanActions} from '../../components/scan/ScanActions';
import {ScanHeader} from '../../components/scan/ScanHeader';
import {
  EmptyState,
  ErrorState,
  OfflineBanner,
  Screen,
  SectionHeading,
} from '../../components/shared';
import {useRecentScans} from '../../hooks/useCollection';
import {useJobs} from '../../hooks/useJobs';
import type {TabScreenProps} from '../../navigation/routes';
import {getErrorMessage} from '../../services/api/errors';
import type {PendingJob} from '../../services/jobs/PendingJob';
import type {CollectionCard} from '../../services/replica/collectionQuery';
import {SPACING} from '../../theme';

function isJob(scan: PendingJob | CollectionCard): scan is PendingJob {
  return 'localImagePaths' in scan;
}

export function ScanScreen({navigation}: TabScreenProps<'Scan'>): ReactElement {
  const jobs = useJobs();
  const {data: cards, error, isSuccess, refetch} = useRecentScans();
  const scans = useMemo(
    () => [...[...jobs].reverse(), ...(cards ?? [])],
    [jobs, cards],
  );
  const isEmpty = scans.length === 0;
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
      {isEmpty && error && (
        <ErrorState
          title="Couldn't load your scans"
          message={getErrorMessage(error)}
          onRetry={refetch}
        />
      )}
      {isEmpty && isSuccess && (
        <EmptyState
          icon="line-scan"
          title="Ready to scan"
          message="Identify and price any card for free. A full grade uses one credit."
        />
      )}
      {!isEmpty && (
        <FlashList
          data={scans}
          keyExtractor={scan => scan.id}
          getItemType={scan => (isJob(scan) ? 'job' : 'card')}
          // New scans are inserted at the top and must come into view.
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <View style={styles.heading}>
              <SectionHeading title="Recent scans" />
            </View>
          }
          renderItem={({item}) =>
            isJob(item) ? (
              <JobRow
                job={item}
                onPress={() =>
                  navigation.navigate('Analyzing', {jobId: item.id})
                }
              />
            ) : (
              <CardRow
                card={item}
                onPress={() => navigation.navigate('Result', {cardId: item.id})}
              />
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
