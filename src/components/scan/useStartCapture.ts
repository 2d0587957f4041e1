import {useNavigation} from '@react-navigation/native';
import {useCreditsLeft} from '../../hooks/useCreditsLeft';
import type {StackRoutes} from '../../navigation/routes';

type CaptureRequest = StackRoutes['Capture'] | StackRoutes['BatchCapture'];

/** Returns a function that opens the camera, or the Paywall when the scan is a grade and no credit is left. */
export function useStartCapture(): (request: CaptureRequest) => void {
  const navigation = useNavigation();
  const creditsLeft = useCreditsLeft();
  return request => {
    if (request.kind === 'grade' && creditsLeft === 0) {
      navigation.navigate('Paywall');
    } else if ('batchId' in request) {
      navigation.navigate('BatchCapture', request);
    } else {
      navigation.navigate('Capture', request);
    }
  };
}
