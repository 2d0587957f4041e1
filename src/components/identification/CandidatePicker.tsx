import type {Card, CardIdentity} from '@mintgauge/core';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Divider} from 'react-native-paper';
import {useUpdateCard} from '../../hooks/useCard';
import {getErrorMessage} from '../../services/api/errors';
import {Notice, Section, SettingsRow} from '../shared';
import {PrintingList} from './PrintingList';

/** Lets the user choose among the printings that fit the photo equally well. */
export function CandidatePicker({card}: {card: Card}): ReactElement {
  const navigation = useNavigation();
  const updateCard = useUpdateCard();
  const confirmCandidate = (candidate: CardIdentity): void =>
    updateCard.mutate({
      cardId: card.id,
      patch: {
        ...candidate,
        variant: candidate.variant ?? card.variant,
        language: candidate.language ?? card.language,
      },
    });
  return (
    <Section title="Is it one of these?" isPadded={false}>
      {updateCard.error && (
        <Notice tone="error" message={getErrorMessage(updateCard.error)} />
      )}
      <PrintingList printings={card.candidates} onSelect={confirmCandidate} />
      <Divider />
      <SettingsRow
        icon="magnify"
        title="None of these"
        onPress={() =>
          navigation.navigate('EditIdentification', {cardId: card.id})
        }
      />
    </Section>
  );
}
