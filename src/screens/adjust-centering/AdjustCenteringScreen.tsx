import type {ReactElement} from 'react';
import {CardFallback} from '../../components/cards/CardFallback';
import {
  CENTERING_EDITOR_TITLE,
  CenteringEditor,
} from '../../components/centering/CenteringEditor';
import {Screen, ScreenHeader} from '../../components/shared';
import {useReports} from '../../hooks/useCard';
import type {StackScreenProps} from '../../navigation/routes';

export function AdjustCenteringScreen({
  navigation,
  route,
}: StackScreenProps<'AdjustCentering'>): ReactElement {
  const reportsQuery = useReports(route.params.cardId);
  const report = reportsQuery.data?.find(
    ({id}) => id === route.params.reportId,
  );
  return report?.geometry.back ? (
    <CenteringEditor
      report={report}
      geometryBySide={{
        front: report.geometry.front,
        back: report.geometry.back,
      }}
      onClose={navigation.goBack}
    />
  ) : (
    <Screen
      header={
        <ScreenHeader
          title={CENTERING_EDITOR_TITLE}
          onBack={navigation.goBack}
        />
      }>
      <CardFallback query={reportsQuery} />
    </Screen>
  );
}
