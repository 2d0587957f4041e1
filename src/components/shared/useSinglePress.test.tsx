import {renderHook} from '@testing-library/react-native';
import {useSinglePress} from './useSinglePress';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('ignores the second tap of a double tap and accepts a later tap', async () => {
  const onPress = jest.fn();
  const {result} = renderHook(() => useSinglePress(onPress));
  await result.current();
  jest.advanceTimersByTime(200);
  await result.current();
  expect(onPress).toHaveBeenCalledTimes(1);

  jest.advanceTimersByTime(1000);
  await result.current();
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('ignores taps until the promise of onPress settles', async () => {
  const onPress = jest.fn(
    () => new Promise(resolve => setTimeout(resolve, 5000)),
  );
  const {result} = renderHook(() => useSinglePress(onPress));
  void result.current();
  await jest.advanceTimersByTimeAsync(4000);
  void result.current();
  expect(onPress).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(1000);
  void result.current();
  expect(onPress).toHaveBeenCalledTimes(2);
});
