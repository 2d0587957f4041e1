import {useNavigation} from '@react-navigation/native';
import {countCreditsLeft, systemClock} from '@mintgauge/core';
import {useEntitlement} from '../../hooks/useEntitlement';
import type {StackRoutes} from '../../navigation/routes';
import {formatDate} from '../../utils/formatters';
import {useSnackbar} from '../shared';

/** Returns a function that opens Capture, unless the scan is a grade and no credit is left. */
export function useStartCapture(): (request: StackRoutes['Capture']) => void {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const {data: entitlement} = useEntitlement();
  return request => {
    // A cached entitlement whose period has ended says nothing about the current balance.
    const isCurrent =
      entitlement &&
      Date.parse(entitlement.periodEnd) > systemClock.getNow().getTime();
    if (
      request.kind === 'grade' &&
      isCurrent &&
      countCreditsLeft(entitlement) === 0
    ) {
      showSnackbar(
        `No grade credits left. They refresh on ${formatDate(entitlement.periodEnd)}.`,
      );
    } else {
      navigation.navigate('Capture', request);
    }
  };
}
