import type {ReactElement} from 'react';
import {useAppearance, type Appearance} from '../../theme';
import {Section, SegmentedControl, useSnackbar} from '../shared';

const APPEARANCE_OPTIONS: readonly {value: Appearance; label: string}[] = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
];

export function AppearanceSection(): ReactElement {
  const {appearance, setAppearance} = useAppearance();
  const showSnackbar = useSnackbar();
  return (
    <Section title="Appearance">
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={value =>
          setAppearance(value).catch(() =>
            showSnackbar("Couldn't save this setting."),
          )
        }
      />
    </Section>
  );
}
