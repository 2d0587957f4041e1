import type {Card} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {useFolders} from '../../hooks/useFolders';
import {formatCount, formatDate} from '../../utils/formatters';
import {Panel, SettingsRow} from '../shared';

/** The owner's record of a saved card: folder, quantity, date added and notes. */
export function OwnershipSection({card}: {card: Card}): ReactElement {
  const folder = useFolders().data?.find(({id}) => id === card.folderId);
  return (
    <Panel isPadded={false}>
      <SettingsRow
        icon="folder-outline"
        title={folder?.name ?? 'No folder'}
        subtitle={`${formatCount(card.quantity, 'copy', 'copies')} · Added ${formatDate(card.savedAt ?? card.createdAt)}`}
      />
      {card.notes ? (
        <SettingsRow
          icon="note-text-outline"
          title="Notes"
          subtitle={card.notes}
        />
      ) : null}
    </Panel>
  );
}
