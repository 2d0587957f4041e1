import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDeleteCards} from '../../hooks/useCard';
import {SPACING} from '../../theme';
import {formatCount} from '../../utils/formatters';
import {ExportCardsDialog} from '../export/ExportCardsDialog';
import {SaveCardsDialog} from '../folders/SaveCardsDialog';
import {AppIcon, AppText, MutationConfirmDialog, Touchable} from '../shared';

const ACTIONS = [
  {label: 'Move', icon: 'folder-move-outline', color: 'primary'},
  {label: 'Export', icon: 'export-variant', color: 'primary'},
  {label: 'Delete', icon: 'trash-can-outline', color: 'error'},
] as const;

interface SelectionActionsProps {
  selectedIds: ReadonlySet<string>;
  /** Called after an action has changed the cards. */
  onDone: () => void;
}

export function SelectionActions({
  selectedIds,
  onDone,
}: SelectionActionsProps): ReactElement {
  const deleteCards = useDeleteCards();
  const [openAction, setOpenAction] = useState<
    (typeof ACTIONS)[number]['label'] | null
  >(null);
  const closeDialog = (): void => setOpenAction(null);
  const cardIds = [...selectedIds];
  return (
    <View style={styles.actions}>
      {ACTIONS.map(({label, icon, color}) => (
        <Touchable
          key={label}
          aria-label={`${label} selected cards`}
          disabled={cardIds.length === 0}
          onPress={() => setOpenAction(label)}
          style={styles.action}>
          <AppIcon name={icon} color={color} />
          <AppText variant="label" color={color}>
            {label}
          </AppText>
        </Touchable>
      ))}
      {openAction === 'Move' && (
        <SaveCardsDialog
          action="move"
          cardIds={cardIds}
          onSaved={onDone}
          onClose={closeDialog}
        />
      )}
      {openAction === 'Export' && (
        <ExportCardsDialog cardIds={cardIds} onClose={closeDialog} />
      )}
      {openAction === 'Delete' && (
        <MutationConfirmDialog
          title={`Delete ${formatCount(cardIds.length, 'card')}?`}
          message="Reports, price history and photos will be deleted too. This can't be undone."
          confirmLabel="Delete"
          mutation={deleteCards}
          input={cardIds}
          onSuccess={onDone}
          onClose={closeDialog}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', marginVertical: -SPACING.xs},
  action: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2},
});
