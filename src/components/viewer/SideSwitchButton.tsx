import type {CardSide} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {AppButton} from '../shared';

interface SideSwitchButtonProps {
  side: CardSide;
  onChange: (side: CardSide) => void;
}

export function SideSwitchButton({
  side,
  onChange,
}: SideSwitchButtonProps): ReactElement {
  const otherSide = side === 'front' ? 'back' : 'front';
  return (
    <AppButton
      variant="text"
      icon="flip-horizontal"
      label={`Show ${otherSide}`}
      onPress={() => onChange(otherSide)}
    />
  );
}
