import type {ReactElement} from 'react';
import {Divider} from 'react-native-paper';
import {EmptyState, Section, SettingsRow} from '../shared';

export function ImportIntroduction(): ReactElement {
  return (
    <>
      <EmptyState
        icon="file-import-outline"
        tone="primary"
        title="Bring your collection"
        message="Choose a CSV file. You'll see a preview before anything is added."
      />
      <Section title="Works with" isPadded={false}>
        <SettingsRow
          icon="cellphone-arrow-down"
          title="Other apps"
          subtitle="TCGplayer, ManaBox, Dragon Shield, Deckbox, Collectr, PSA and more"
        />
        <Divider />
        <SettingsRow
          icon="table"
          title="Your own spreadsheet"
          subtitle="Use headings such as Name, Year, Set and Quantity, and save as CSV UTF-8"
        />
        <Divider />
        <SettingsRow
          icon="backup-restore"
          title="A Mintgauge export"
          subtitle="Cards you already have are skipped"
        />
      </Section>
    </>
  );
}
