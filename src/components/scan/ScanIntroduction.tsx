import type {ReactElement} from 'react';
import {Divider} from 'react-native-paper';
import {Headline, Section, SettingsRow} from '../shared';

/** The Scan tab while it has no recent scan. */
export function ScanIntroduction(): ReactElement {
  return (
    <>
      <Headline
        title="Ready to scan"
        message="Identify and price any card for free. A full grade uses one credit."
      />
      <Section title="For an accurate grade" isPadded={false}>
        <SettingsRow
          icon="layers-off-outline"
          title="No sleeve or case"
          subtitle="Plastic hides fine wear"
        />
        <Divider />
        <SettingsRow
          icon="crop-free"
          title="A plain, contrasting surface"
          subtitle="Keep all four corners in view"
        />
        <Divider />
        <SettingsRow
          icon="white-balance-sunny"
          title="Bright light, no glare"
          subtitle="Hold the phone flat above the card"
        />
      </Section>
    </>
  );
}
