import type {Card, GradeReport} from '@mintgauge/core';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {useImageUri} from '../../hooks/useImageUri';
import {FIXED_COLORS, RADII, SPACING} from '../../theme';
import {EstimatedValue} from '../pricing/EstimatedValue';
import {OWNER_ADJUSTED_LABEL} from '../report/reportConstants';
import {
  AppButton,
  AppIcon,
  AppText,
  CardThumbnail,
  GradeBadge,
  Panel,
  Tag,
  Touchable,
} from '../shared';
import {CandidatePicker} from './CandidatePicker';
import {IdentificationAdvice} from './IdentificationAdvice';
import {IdentityFields} from './IdentityFields';

const IMAGE_WIDTH = 88;
/** The longest name that fills at most three lines beside the image at the large size. */
const MAX_LARGE_NAME_LENGTH = 30;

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

/** The card's image, name, estimated value, grade and printing, with the ways to correct them. */
export function IdentificationBlock({
  card,
  report,
}: {
  card: Card;
  report: GradeReport | undefined;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <Panel>
        <View style={styles.summary}>
          <ZoomableThumbnail card={card} />
          <View style={styles.summaryText}>
            <AppText
              role="heading"
              variant={
                card.subjectName.length > MAX_LARGE_NAME_LENGTH
                  ? 'bodyStrong'
                  : 'title'
              }>
              {card.subjectName}
            </AppText>
            <EstimatedValue card={card} />
            {report && (
              <View style={styles.grade}>
                <GradeBadge grade={report.overall} />
                {report.isOwnerAdjusted && (
                  <Tag tone="warning" label={OWNER_ADJUSTED_LABEL} />
                )}
              </View>
            )}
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
  summaryText: {flex: 1, gap: SPACING.sm},
  grade: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs},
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
