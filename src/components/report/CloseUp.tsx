import type {BoundingBox} from '@mintgauge/core';
import type {ReactElement} from 'react';
import {Image, View, type StyleProp, type ViewStyle} from 'react-native';
import {useImageUri} from '../../hooks/useImageUri';
import {createStyleHook, RADII} from '../../theme';
import {formatLayoutPercentage} from '../../utils/formatters';

interface CloseUpProps {
  imageId: string | null;
  /** Must be square in pixels. */
  region: BoundingBox;
  style?: StyleProp<ViewStyle>;
}

/** A decorative square crop of a report image. */
export function CloseUp({imageId, region, style}: CloseUpProps): ReactElement {
  const styles = useStyles();
  const uri = useImageUri(imageId);
  const imageBounds = {
    left: formatLayoutPercentage(-region.x / region.width),
    top: formatLayoutPercentage(-region.y / region.height),
    width: formatLayoutPercentage(1 / region.width),
    height: formatLayoutPercentage(1 / region.height),
  };
  return (
    <View aria-hidden style={[styles.crop, style]}>
      {/* With "scale", Android decodes one bitmap for all crops of an image instead of one per size. */}
      {uri && (
        <Image
          source={{uri}}
          resizeMode="stretch"
          resizeMethod="scale"
          style={[styles.image, imageBounds]}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  crop: {
    aspectRatio: 1,
    borderRadius: RADII.badge,
    backgroundColor: colors.surfaceVariant,
    overflow: 'hidden',
  },
  image: {position: 'absolute'},
}));
