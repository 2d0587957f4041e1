import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {createStyleHook, RADII, ROW_SHADOW, SPACING} from '../../theme';

interface PanelProps extends ViewProps {
  /** False for rows that bring their own padding. */
  isPadded?: boolean;
}

/** A raised surface that groups related content. */
export function Panel({
  isPadded = true,
  style,
  ...viewProps
}: PanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.panel, isPadded && styles.padded, style]}
    />
  );
}

const useStyles = createStyleHook(({colors}) => ({
  panel: {
    backgroundColor: colors.surface,
    borderRadius: RADII.row,
    boxShadow: ROW_SHADOW,
    overflow: 'hidden',
  },
  padded: {padding: SPACING.lg, gap: SPACING.md},
}));
