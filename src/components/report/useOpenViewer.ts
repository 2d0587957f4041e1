import type {GradeReport} from '@mintgauge/core';
import {useNavigation} from '@react-navigation/native';
import type {ViewerTarget} from '../../navigation/routes';

/** Returns a function that opens one of the report's images in the Viewer. */
export function useOpenViewer(
  report: GradeReport,
): (target: ViewerTarget) => void {
  const navigation = useNavigation();
  return target =>
    navigation.navigate('Viewer', {
      cardId: report.cardId,
      reportId: report.id,
      ...target,
    });
}
