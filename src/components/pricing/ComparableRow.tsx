import type {Comparable} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {Linking} from 'react-native';
import {createStyleHook, SPACING} from '../../theme';
import {formatMoney} from '../../utils/formatters';
import {
  AppIcon,
  AppText,
  CardThumbnail,
  Touchable,
  useSnackbar,
} from '../shared';

const LISTING_IMAGE_WIDTH = 32;

export function ComparableRow({
  comparable,
}: {
  comparable: Comparable;
}): ReactElement {
  const styles = useStyles();
  const showSnackbar = useSnackbar();
  const price = formatMoney(comparable.price, comparable.currency);
  const openListing = (): Promise<void> =>
    Linking.openURL(comparable.listingUrl).catch(() =>
      showSnackbar("Couldn't open this listing."),
    );
  return (
    <Touchable
      role="link"
      aria-label={`${comparable.title}, ${price}`}
      onPress={openListing}
      style={styles.row}>
      {comparable.imageUrl ? (
        <CardThumbnail uri={comparable.imageUrl} width={LISTING_IMAGE_WIDTH} />
      ) : null}
      <AppText variant="secondary" numberOfLines={2} style={styles.title}>
        {comparable.title}
      </AppText>
      <AppText variant="strong">{price}</AppText>
      <AppIcon name="open-in-new" size={16} color="primary" />
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  title: {flex: 1},
}));
