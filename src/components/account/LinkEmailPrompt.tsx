import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import {AppIconButton, Panel, SettingsRow} from '../shared';
import {LinkEmailDialog} from './LinkEmailDialog';

interface LinkEmailPromptProps {
  /** What linking protects. */
  reason: string;
  onDismiss?: () => void;
}

export function LinkEmailPrompt({
  reason,
  onDismiss,
}: LinkEmailPromptProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Panel isPadded={false} style={styles.panel}>
      <View style={styles.row}>
        <SettingsRow
          icon="email-plus-outline"
          title="Link an e-mail"
          subtitle={reason}
          accessory={onDismiss ? false : undefined}
          onPress={() => setIsDialogOpen(true)}
        />
      </View>
      {onDismiss && (
        <View style={styles.dismissButton}>
          <AppIconButton icon="close" label="Not now" onPress={onDismiss} />
        </View>
      )}
      {isDialogOpen && (
        <LinkEmailDialog onClose={() => setIsDialogOpen(false)} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {flexDirection: 'row', alignItems: 'center'},
  row: {flex: 1},
  dismissButton: {marginRight: SPACING.xs},
});
