import {
  type Card,
  isSportsCategory,
  MESSAGES,
  MIN_TRUSTED_NAME_CONFIDENCE,
} from '@mintgauge/core';
import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useUpdateCard} from '../../hooks/useCard';
import type {StackRoutes} from '../../navigation/routes';
import {getErrorMessage} from '../../services/api/errors';
import {AppButton, Notice} from '../shared';

function AddBackOffer({
  card,
  frontImageId,
}: {
  card: Card;
  frontImageId: string;
}): ReactElement {
  const navigation = useNavigation();
  const request: StackRoutes['Capture'] = {
    kind: 'identify',
    cardId: card.id,
    frontImageId,
  };
  // The new scan ends on its own Result, which takes the position of an unsaved card's Result.
  const openCapture = card.savedAt ? StackActions.push : StackActions.replace;
  return (
    <>
      <Notice message="A sports card's number and year are usually printed on its back." />
      <AppButton
        variant="secondary"
        icon="camera-plus-outline"
        label="Add the back"
        onPress={() => navigation.dispatch(openCapture('Capture', request))}
      />
    </>
  );
}

function NameWarning({card}: {card: Card}): ReactElement {
  const {mutate, isPending, error} = useUpdateCard();
  const {id: cardId, subjectName} = card;
  if (subjectName === MESSAGES.unknownCard) {
    return (
      <Notice
        tone="warning"
        message="We couldn't read this card's name. Enter it to get a price."
      />
    );
  }
  return (
    <>
      <Notice
        tone="warning"
        message="The name was hard to read. Check it against your card."
      />
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      {/* Confirming the name would clear the candidates; choosing one confirms it too. */}
      {card.candidates.length === 0 && (
        <AppButton
          variant="secondary"
          icon="check"
          label="The name is right"
          isLoading={isPending}
          onPress={() => mutate({cardId, patch: {subjectName}})}
        />
      )}
    </>
  );
}

/** Says when an identification is missing or uncertain, and offers the photo that would complete it. */
export function IdentificationAdvice({card}: {card: Card}): ReactElement {
  return (
    <>
      {card.confidence < MIN_TRUSTED_NAME_CONFIDENCE && (
        <NameWarning card={card} />
      )}
      {isSportsCategory(card.category) &&
        card.frontImageId &&
        !card.backImageId &&
        !card.slab && (
          <AddBackOffer card={card} frontImageId={card.frontImageId} />
        )}
    </>
  );
}
