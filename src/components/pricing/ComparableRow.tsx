import type {Comparable} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {Linking, View} from 'react-native';
import {createStyleHook, SPACING} from '../../theme';
import {formatMoney} from '../../utils/formatters';
import {
  AppIcon,
  AppIconButton,
  AppText,
  CardThumbnail,
  type PressHandler,
  Touchable,
  useSnackbar,
} from '../shared';

const LISTING_IMAGE_WIDTH = 32;

interface ComparableRowProps {
  comparable: Comparable;
  isExcluded: boolean;
  isBusy: boolean;
  onToggleExclusion: PressHandler;
}

export function ComparableRow({
  comparable,
  isExcluded,
  isBusy,
  onToggleExclusion,
}: ComparableRowProps): ReactElement {
  const styles = useStyles();
  const showSnackbar = useSnackbar();
  const {title, imageUrl, listingUrl} = comparable;
  const price = formatMoney(comparable.price, comparable.currency);
  const color = isExcluded ? 'onSurfaceVariant' : 'onSurface';
  const openListing = (): Promise<void> =>
    Linking.openURL(listingUrl).catch(() =>
      showSnackbar("Couldn't open this listing."),
    );
  return (
    <View style={styles.row}>
      <Touchable
        role="link"
        aria-label={`${title}, ${price}`}
        onPress={openListing}
        style={styles.link}>
        {imageUrl ? (
          <CardThumbnail uri={imageUrl} width={LISTING_IMAGE_WIDTH} />
        ) : null}
        <View style={styles.text}>
          <View style={styles.price}>
            <AppText
              variant="strong"
              color={color}
              style={isExcluded && styles.excludedPrice}>
              {price}
            </AppText>
            <AppIcon name="open-in-new" size={14} color="primary" />
          </View>
          {/* A title's end often shows that it is another card, so none is cut. */}
          <AppText variant="caption" color={color}>
            {title}
          </AppText>
        </View>
      </Touchable>
      <AppIconButton
        icon={isExcluded ? 'undo-variant' : 'minus-circle-outline'}
        label={`${isExcluded ? 'Restore' : 'Exclude'} ${title}`}
        color={isExcluded ? 'primary' : 'onSurfaceVariant'}
        disabled={isBusy}
        style={styles.toggle}
        onPress={onToggleExclusion}
      />
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: {flex: 1},
  price: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  excludedPrice: {textDecorationLine: 'line-through'},
  toggle: {marginRight: -SPACING.md},
}));
