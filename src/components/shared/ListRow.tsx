import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {
  createStyleHook,
  RADII,
  ROW_SHADOW,
  SPACING,
  useAppTheme,
  type Tone,
} from '../../theme';
import {AppText} from './AppText';
import {CardThumbnail} from './CardThumbnail';
import {Touchable, type TouchableProps} from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  thumbnailUri: string | null;
  thumbnailOverlay?: ReactNode;
  isHighlighted?: boolean;
  title: string;
  subtitle?: string;
  /** The colour of the accent stripe; muted when omitted. */
  tone?: Tone;
  tags?: ReactNode;
  trailing?: ReactNode;
}

/** The row of a card or a scan: accent stripe, thumbnail, text, chips and a trailing value. */
export function ListRow({
  thumbnailUri,
  thumbnailOverlay,
  isHighlighted,
  title,
  subtitle,
  tone,
  tags,
  trailing,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const {colors} = useAppTheme();
  return (
    <Touchable
      {...touchableProps}
      style={[styles.row, isHighlighted && styles.highlightedRow, style]}>
      <View
        style={[styles.stripe, {backgroundColor: colors[tone ?? 'muted']}]}
      />
      <View>
        <CardThumbnail uri={thumbnailUri} />
        {thumbnailOverlay}
      </View>
      <View style={styles.body}>
        <View>
          <View style={styles.titleRow}>
            <AppText
              variant="bodyStrong"
              numberOfLines={2}
              style={styles.title}>
              {title}
            </AppText>
            {trailing}
          </View>
          {subtitle ? (
            <AppText
              variant="caption"
              color="onSurfaceVariant"
              numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <View style={styles.tags}>{tags}</View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.row,
    backgroundColor: colors.surface,
    boxShadow: ROW_SHADOW,
    overflow: 'hidden',
  },
  highlightedRow: {backgroundColor: colors.primaryContainer},
  stripe: {position: 'absolute', top: 0, bottom: 0, left: 0, width: 3},
  body: {flex: 1, gap: SPACING.sm},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: SPACING.sm,
  },
  // A trailing value that would leave the title less than its basis wraps below it.
  title: {flexGrow: 1, flexBasis: 100},
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs},
}));
