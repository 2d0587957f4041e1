import {HOURLY_LOOKUP_LIMIT} from '@mintgauge/core';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import uuid from 'react-native-uuid';
import {useCreditsLeft} from '../../hooks/useCreditsLeft';
import {useStartCapture} from '../scan/useStartCapture';
import {AppButton, AppDialog, AppText, RadioRow} from '../shared';

const MODES = [
  {
    title: 'Identify from fronts',
    subtitle: 'Free. One photo for each card.',
    kind: 'identify',
    hasBacks: false,
  },
  {
    title: 'Identify from both sides',
    subtitle: "Free. A sports card's year and number are on its back.",
    kind: 'identify',
    hasBacks: true,
  },
  {
    title: 'Grade every card',
    subtitle: 'Both sides. One credit for each card.',
    kind: 'grade',
    hasBacks: true,
  },
] as const;

export function BatchSetupDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const startCapture = useStartCapture();
  const creditsLeft = useCreditsLeft();
  const [selectedMode, setSelectedMode] = useState<(typeof MODES)[number]>(
    MODES[0],
  );
  const startBatch = (): void => {
    onClose();
    startCapture({
      batchId: uuid.v4(),
      kind: selectedMode.kind,
      hasBacks: selectedMode.hasBacks,
    });
  };
  return (
    <AppDialog
      title="Scan many cards"
      onDismiss={onClose}
      actions={
        <>
          <AppButton variant="text" label="Cancel" onPress={onClose} />
          <AppButton label="Start scanning" onPress={startBatch} />
        </>
      }>
      <AppText variant="secondary" color="onSurfaceVariant">
        Photograph card after card, or pick many photos at once. Then review and
        save them together.
      </AppText>
      <View role="radiogroup" aria-label="Kind of scan">
        {MODES.map(mode => (
          <RadioRow
            key={mode.title}
            title={mode.title}
            subtitle={
              mode.kind === 'grade' && creditsLeft !== null
                ? `${mode.subtitle} You have ${creditsLeft}.`
                : mode.subtitle
            }
            isSelected={mode === selectedMode}
            onSelect={() => setSelectedMode(mode)}
          />
        ))}
      </View>
      <AppText variant="caption" color="onSurfaceVariant">
        Up to {HOURLY_LOOKUP_LIMIT} cards are identified an hour. Any more wait
        on your phone and continue while the app is open.
      </AppText>
    </AppDialog>
  );
}
