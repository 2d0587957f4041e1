import {type CardIdentity, CATEGORY_LABELS} from '@mintgauge/core';
import {Fragment, type ReactElement} from 'react';
import {Divider} from 'react-native-paper';
import {formatPrinting} from '../../utils/formatters';
import {SettingsRow} from '../shared';

interface PrintingListProps {
  printings: readonly CardIdentity[];
  onSelect: (printing: CardIdentity) => void;
}

function describePrinting(printing: CardIdentity): string {
  const language = printing.language === 'English' ? null : printing.language;
  return [
    formatPrinting(printing) || CATEGORY_LABELS[printing.category],
    printing.variant,
    language,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Selectable rows for a panel without padding. */
export function PrintingList({
  printings,
  onSelect,
}: PrintingListProps): ReactElement {
  return (
    <>
      {printings.map((printing, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <SettingsRow
            icon="cards-outline"
            title={printing.subjectName}
            subtitle={describePrinting(printing)}
            onPress={() => onSelect(printing)}
          />
        </Fragment>
      ))}
    </>
  );
}
