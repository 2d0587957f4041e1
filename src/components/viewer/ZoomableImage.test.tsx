import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {getAnimatedStyle} from 'react-native-reanimated';
import {ZoomableImage} from './ZoomableImage';

const VIEWPORT = {width: 400, height: 600};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function getSettledOverlayBounds() {
  act(() => jest.advanceTimersByTime(1000));
  let ancestor = screen.getByTestId('overlay').parent!;
  while (typeof ancestor.type !== 'string') {
    ancestor = ancestor.parent!;
  }
  return getAnimatedStyle(ancestor);
}

test('the zoom buttons scale the overlay about the centre of the viewport', () => {
  render(
    <PaperProvider settings={{icon: () => null}}>
      <ZoomableImage
        uri="file:///front.jpg"
        label="Front"
        aspectRatio={0.8}
        focusRegion={null}>
        <View testID="overlay" />
      </ZoomableImage>
    </PaperProvider>,
    {wrapper: GestureHandlerRootView},
  );
  fireEvent(screen.UNSAFE_getByType(ZoomableImage).findByType(View), 'layout', {
    nativeEvent: {layout: VIEWPORT},
  });
  const fittedBounds = {left: 0, top: 50, width: 400, height: 500};
  expect(getSettledOverlayBounds()).toMatchObject(fittedBounds);

  fireEvent.press(screen.getByRole('button', {name: 'Zoom in'}));
  expect(getSettledOverlayBounds()).toMatchObject({
    left: -200,
    top: -200,
    width: 800,
    height: 1000,
  });

  fireEvent.press(screen.getByRole('button', {name: 'Zoom out'}));
  expect(getSettledOverlayBounds()).toMatchObject(fittedBounds);
});
