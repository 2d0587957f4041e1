import {type Card, isSportsCategory, MESSAGES} from '@mintgauge/core';
import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import type {StackRoutes} from '../../navigation/routes';
import {AppButton, Notice} from '../shared';

/** The analyzer's confidence is a probability, so below this the name is about as likely wrong as right. */
const MIN_TRUSTED_CONFIDENCE = 0.6;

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

/** Says when an identification is missing or doubtful, and offers the photo that would complete it. */
export function IdentificationAdvice({card}: {card: Card}): ReactElement {
  return (
    <>
      {card.confidence < MIN_TRUSTED_CONFIDENCE && (
        <Notice
          tone="warning"
          message={
            card.subjectName === MESSAGES.unknownCard
              ? "We couldn't read this card's name. Enter it to get a price."
              : 'The name was hard to read. Check it against your card.'
          }
        />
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
