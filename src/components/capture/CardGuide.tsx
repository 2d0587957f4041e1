import {type ReactElement, useState} from 'react';
import {type LayoutRectangle, StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {getGuideWidth} from '../../platform/cameraGeometry';
import {CARD_ASPECT_RATIO, FIXED_COLORS} from '../../theme';

/** A card's 3 mm corner radius over its 63.5 mm width. */
const CORNER_RADIUS_FRACTION = 0.047;
const BRACKET_LENGTH = 26;

function GuideOutline({width, height}: LayoutRectangle): ReactElement {
  const guideWidth = getGuideWidth({width, height});
  const guideHeight = guideWidth / CARD_ASPECT_RATIO;
  const radius = guideWidth * CORNER_RADIUS_FRACTION;
  const left = (width - guideWidth) / 2;
  const top = (height - guideHeight) / 2;
  const [right, bottom] = [left + guideWidth, top + guideHeight];
  // Clockwise corners, each with the unit vector of the edge that arrives at it.
  const corners = [
    [left, top, 0, -1],
    [right, top, 1, 0],
    [right, bottom, 0, 1],
    [left, bottom, -1, 0],
  ].map(([x, y, dx, dy]) => {
    const reach = radius + BRACKET_LENGTH;
    return (
      `${x - dx * reach} ${y - dy * reach} L${x - dx * radius} ${y - dy * radius} ` +
      `Q${x} ${y} ${x - dy * radius} ${y + dx * radius} L${x - dy * reach} ${y + dx * reach}`
    );
  });
  const outline = `M${corners.join(' L')} Z`;
  return (
    <Svg width={width} height={height}>
      <Path
        d={`M0 0 H${width} V${height} H0 Z ${outline}`}
        fill={FIXED_COLORS.scrim}
        fillRule="evenodd"
      />
      <Path d={outline} fill="none" stroke={FIXED_COLORS.onDarkSecondary} />
      <Path
        d={`M${corners.join(' M')}`}
        fill="none"
        stroke={FIXED_COLORS.cameraGuide}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}

/** Dims its parent around a card-shaped opening. */
export function CardGuide(): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  return (
    <View
      aria-hidden
      style={styles.guide}
      onLayout={event => setLayout(event.nativeEvent.layout)}>
      {layout && <GuideOutline {...layout} />}
    </View>
  );
}

const styles = StyleSheet.create({
  guide: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
