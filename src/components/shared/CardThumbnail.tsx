import type {ReactElement} from 'react';
import {Image, View} from 'react-native';
import {CARD_ASPECT_RATIO, createStyleHook} from '../../theme';
import {AppIcon} from './AppIcon';

const ROW_THUMBNAIL_WIDTH = 56;

interface CardThumbnailProps {
  /** Null shows a placeholder. */
  uri: string | null;
  width?: number;
}

/** A decorative, card-shaped image. A landscape card is shown whole. */
export function CardThumbnail({
  uri,
  width = ROW_THUMBNAIL_WIDTH,
}: CardThumbnailProps): ReactElement {
  const styles = useStyles();
  const size = {width, height: Math.round(width / CARD_ASPECT_RATIO)};
  return (
    <View aria-hidden style={[styles.frame, size]}>
      {uri ? (
        <Image source={{uri}} resizeMode="contain" style={size} />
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
