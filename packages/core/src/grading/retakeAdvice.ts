import type {ImageRejection} from '../analysis/analysis.schema';

export interface RetakeAdvice {
  /** What is wrong, and with which photo. */
  title: string;
  /** How to take a photo that can be graded. */
  advice: string;
}

/** Returns the user-facing explanation of a rejected photo. */
export function getRetakeAdvice({
  reason,
  side,
}: Pick<ImageRejection, 'reason' | 'side'>): RetakeAdvice {
  switch (reason) {
    case 'blurred':
      return {
        title: `The ${side} photo is too blurry`,
        advice:
          'Hold the phone a little farther away, tap the card to focus and keep still until the small print is sharp.',
      };
    case 'too_dark':
      return {
        title: `The ${side} photo is too dark`,
        advice:
          "Move near a window or a lamp, and keep your phone's shadow off the card.",
      };
    case 'glare':
      return {
        title: `Glare hides part of the ${side}`,
        advice:
          'Turn off the flash and light the card from the side, or tilt it slightly until the reflection is gone.',
      };
    case 'edge_cut_off':
      return {
        title: `An edge is cut off in the ${side} photo`,
        advice:
          'Move back until all four corners are in the picture, with a little space around the card.',
      };
    case 'duplicate_photo':
      return {
        title: 'Both photos show the same side',
        advice: 'Turn the card over and photograph the other side.',
      };
  }
}
