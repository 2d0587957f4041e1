import type {Identification} from '@mintgauge/core';

/** What the card itself says, before any catalog lookup. */
export interface CardReading {
  identification: Identification;
}
