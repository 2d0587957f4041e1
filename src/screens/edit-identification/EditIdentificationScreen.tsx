import type {ReactElement} from 'react';
import {CardFallback} from '../../components/cards/CardFallback';
import {
  IDENTITY_EDITOR_TITLE,
  IdentityEditor,
} from '../../components/identification/IdentityEditor';
import {Screen, ScreenHeader} from '../../components/shared';
import {useCard} from '../../hooks/useCard';
import type {StackScreenProps} from '../../navigation/routes';

export function EditIdentificationScreen({
  navigation,
  route,
}: StackScreenProps<'EditIdentification'>): ReactElement {
  const cardQuery = useCard(route.params.cardId);
  return cardQuery.data ? (
    <IdentityEditor card={cardQuery.data} onClose={navigation.goBack} />
  ) : (
    <Screen
      header={
        <ScreenHeader
          title={IDENTITY_EDITOR_TITLE}
          onBack={navigation.goBack}
        />
      }>
      <CardFallback query={cardQuery} />
    </Screen>
  );
}
