import type {ReactElement} from 'react';
import {Image, View} from 'react-native';
import {CARD_ASPECT_RATIO, createStyleHook} from '../../theme';
import {AppIcon} from './AppIcon';

const ROW_THUMBNAIL_WIDTH = 56;

interface CardThumbnailProps {
  /** Null shows a placeholder. */
  uri: string | null;
  width?: number;
  /** Crops the image to the frame, which suits a photo with a margin around the card. */
  isCropped?: boolean;
}

/** A decorative, card-shaped image. A landscape card is shown whole. */
export function CardThumbnail({
  uri,
  width = ROW_THUMBNAIL_WIDTH,
  isCropped = false,
}: CardThumbnailProps): ReactElement {
  const styles = useStyles();
  const size = {width, height: Math.round(width / CARD_ASPECT_RATIO)};
  return (
    <View aria-hidden style={[styles.frame, size]}>
      {uri ? (
        <Image
          source={{uri}}
          resizeMode={isCropped ? 'cover' : 'contain'}
          style={size}
        />
      ) : (
        <AppIcon name="cards-outline" />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: colors.surfaceVariant,
    overflow: 'hidden',
  },
}));
