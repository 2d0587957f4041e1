import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {useCollectionTotals} from '../../hooks/useCollection';
import {useExport} from '../../hooks/useExport';
import {useSync} from '../../hooks/useSync';
import {getErrorMessage} from '../../services/api/errors';
import {SPACING, useAppTheme} from '../../theme';
import {formatCount} from '../../utils/formatters';
import {Notice, Section, SettingsRow} from '../shared';

/** The Account rows that export the whole collection and open Import. */
export function TransferSection(): ReactElement {
  const navigation = useNavigation();
  const {colors} = useAppTheme();
  const cardCount = useCollectionTotals().data?.cardCount ?? 0;
  // A file from a partly synced replica would look like a complete backup.
  const {isFirstSyncPending} = useSync();
  const {mutate: exportFile, isPending, error} = useExport();
  const subtitle =
    cardCount === 0
      ? 'No saved cards yet'
      : `${formatCount(cardCount, 'card')} as a CSV file`;
  const canExport = cardCount > 0 && !isFirstSyncPending && !isPending;
  return (
    <Section title="Your collection" isPadded={false}>
      <SettingsRow
        icon="file-export-outline"
        title="Export collection"
        subtitle={
          isFirstSyncPending ? 'Waiting for all your cards to load' : subtitle
        }
        accessory={
          isPending ? (
            <ActivityIndicator
              color={colors.primary}
              aria-label="Preparing the file"
            />
          ) : undefined
        }
        onPress={
          canExport
            ? () =>
                exportFile({
                  shareFile: exporter => exporter.shareCollectionCsv(),
                })
            : undefined
        }
      />
      {error && (
        <Notice
          tone="error"
          message={getErrorMessage(error)}
          style={styles.error}
        />
      )}
      <Divider />
      <SettingsRow
        icon="file-import-outline"
        title="Import cards"
        subtitle="From another app or a spreadsheet"
        onPress={() => navigation.navigate('Import')}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  error: {marginHorizontal: SPACING.lg, marginBottom: SPACING.lg},
});
