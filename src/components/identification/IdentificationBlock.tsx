import type {Card} from '@mintgauge/core';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {useImageUri} from '../../hooks/useImageUri';
import {FIXED_COLORS, RADII, SPACING} from '../../theme';
import {EstimatedValue} from '../pricing/EstimatedValue';
import {
  AppButton,
  AppIcon,
  AppText,
  CardThumbnail,
  Panel,
  Touchable,
} from '../shared';
import {CandidatePicker} from './CandidatePicker';
import {IdentificationAdvice} from './IdentificationAdvice';
import {IdentityFields} from './IdentityFields';

const IMAGE_WIDTH = 88;

function ZoomableThumbnail({card}: {card: Card}): ReactElement {
  const navigation = useNavigation();
  const thumbnail = (
    <CardThumbnail
      uri={useImageUri(card.thumbnailImageId)}
      width={IMAGE_WIDTH}
    />
  );
  if (card.frontImageId === null) {
    return thumbnail;
  }
  return (
    <Touchable
      aria-label="Zoom in on the card"
      onPress={() =>
        navigation.navigate('Viewer', {cardId: card.id, side: 'front'})
      }>
      {thumbnail}
      <View style={styles.zoomBadge}>
        <AppIcon name="magnify-plus-outline" size={16} color="onDark" />
      </View>
    </Touchable>
  );
}

/** The card's image, name, estimated value and printing, with the ways to correct them. */
export function IdentificationBlock({card}: {card: Card}): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <Panel>
        <View style={styles.summary}>
          <ZoomableThumbnail card={card} />
          <View style={styles.summaryText}>
            <AppText role="heading" variant="title">
              {card.subjectName}
            </AppText>
            <EstimatedValue card={card} />
          </View>
        </View>
        <Divider />
        <IdentityFields card={card} />
        <IdentificationAdvice card={card} />
        <AppButton
          variant="text"
          icon="pencil-outline"
          label="Edit identification"
          onPress={() =>
            navigation.navigate('EditIdentification', {cardId: card.id})
          }
          style={styles.editButton}
        />
      </Panel>
      {card.candidates.length > 0 && <CandidatePicker card={card} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: SPACING.lg},
  summaryText: {flex: 1, gap: SPACING.md},
  editButton: {marginBottom: -SPACING.sm},
  zoomBadge: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.scrim,
  },
});
