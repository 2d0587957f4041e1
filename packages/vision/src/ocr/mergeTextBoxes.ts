import {measureOffset, sliceTextBox, type TextBox} from './TextBox';

// Boxes include a margin of about a third of their thickness, so the words of one line touch or overlap.
const MAX_GAP_PER_THICKNESS = 0.1;
const MAX_DRIFT_PER_THICKNESS = 0.25;
const MAX_THICKNESS_RATIO = 1.45;
const MAX_ANGLE_DIFFERENCE_RADIANS = 0.12;

function areContiguous(longer: TextBox, shorter: TextBox): boolean {
  const {along, across} = measureOffset(longer, shorter);
  const thickness = Math.min(longer.thickness, shorter.thickness);
  return (
    Math.abs(longer.angleRadians - shorter.angleRadians) <
      MAX_ANGLE_DIFFERENCE_RADIANS &&
    Math.max(longer.thickness, shorter.thickness) <
      MAX_THICKNESS_RATIO * thickness &&
    Math.abs(across) < MAX_DRIFT_PER_THICKNESS * thickness &&
    Math.abs(along) - (longer.length + shorter.length) / 2 <
      MAX_GAP_PER_THICKNESS * thickness
  );
}

/** Joins the fragments into which the detector breaks a faint or widely spaced line. */
export function mergeTextBoxes(boxes: TextBox[]): TextBox[] {
  const remaining = [...boxes].sort(
    (first, second) => first.length - second.length,
  );
  const merged: TextBox[] = [];
  while (remaining.length > 0) {
    const [longest] = remaining.splice(-1);
    const fragmentIndex = remaining.findIndex(box =>
      areContiguous(longest, box),
    );
    if (fragmentIndex < 0) {
      merged.push(longest);
      continue;
    }
    const [fragment] = remaining.splice(fragmentIndex, 1);
    const fragmentCenter =
      longest.length / 2 + measureOffset(longest, fragment).along;
    remaining.push({
      ...sliceTextBox(
        longest,
        Math.min(0, fragmentCenter - fragment.length / 2),
        Math.max(longest.length, fragmentCenter + fragment.length / 2),
      ),
      thickness: Math.max(longest.thickness, fragment.thickness),
    });
  }
  return merged;
}
