import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {AppButton, AppText, Touchable} from '../../../src/components/shared';
import {RADII, SPACING} from '../../../src/theme';
import {OverlaySheet} from '../../overlay/OverlaySheet';
import {SAMPLE_CARDS} from '../../samples/sampleCards';
import {pickFiles} from '../documents/pickFiles';

/** A user's file, or the URL of a sample. */
export type PhotoSource = File | string;

const SIDES = ['front', 'back'];

function getSampleUrl(photoName: string): string {
  return new URL(`../../samples/photos/${photoName}.jpg`, import.meta.url).href;
}

function getSamplePairUrls({id}: {id: string}): string[] {
  return SIDES.map(side => getSampleUrl(`${id}-${side}`));
}

/** A file dialog does not report the selection order, and by name "card-back" would precede "card-front". */
function compareFileNames(first: File, second: File): number {
  const [firstKey, secondKey] = [first, second].map(({name}) =>
    name.replace(/front/gi, '_1_').replace(/back/gi, '_2_'),
  );
  return firstKey.localeCompare(secondKey, 'en', {numeric: true});
}

interface PhotoPickerSheetProps {
  maxCount: number;
  onClose(sources: PhotoSource[] | null): void;
}

interface SampleRowProps extends PhotoPickerSheetProps {
  title: string;
  subtitle: string;
  urls: string[];
}

function SampleRow({
  title,
  subtitle,
  urls,
  maxCount,
  onClose,
}: SampleRowProps): ReactElement {
  const isPair = urls.length === SIDES.length;
  return (
    <View style={styles.row}>
      {urls.map((url, index) => (
        <Touchable
          key={url}
          aria-label={isPair ? `${title}, ${SIDES[index]}` : title}
          onPress={() => onClose([url])}>
          <Image source={{uri: url}} style={styles.thumbnail} />
        </Touchable>
      ))}
      <View style={styles.labels}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {subtitle}
        </AppText>
      </View>
      {isPair && maxCount >= urls.length && (
        <AppButton
          variant="text"
          label="Both"
          accessibilityLabel={`${title}, both sides`}
          onPress={() => onClose(urls)}
        />
      )}
    </View>
  );
}

/** The preview's photo library: the user's own files and the sample cards. */
export function PhotoPickerSheet(props: PhotoPickerSheetProps): ReactElement {
  const {maxCount, onClose} = props;
  const allUrls = SAMPLE_CARDS.flatMap(getSamplePairUrls);

  async function pickOwnPhotos(): Promise<void> {
    const files = await pickFiles({
      accept: 'image/jpeg,image/png,image/webp,.heic,.heif',
      multiple: maxCount > 1,
    });
    if (files.length > 0) {
      onClose(files.sort(compareFileNames));
    }
  }

  return (
    <OverlaySheet title="Photo library" onClose={() => onClose(null)}>
      <AppButton
        label="Choose your own photos"
        icon="folder-image"
        onPress={pickOwnPhotos}
      />
      <AppText variant="overline" color="onSurfaceVariant">
        Sample cards
      </AppText>
      {SAMPLE_CARDS.map(card => (
        <SampleRow
          key={card.id}
          {...props}
          title={card.subjectName}
          subtitle={card.conditionLabel}
          urls={getSamplePairUrls(card)}
        />
      ))}
      <SampleRow
        {...props}
        title="Empty table"
        subtitle="No card in view"
        urls={[getSampleUrl('empty-table')]}
      />
      {maxCount >= allUrls.length && (
        <>
          <AppButton
            variant="secondary"
            label="All sample fronts"
            onPress={() =>
              onClose(SAMPLE_CARDS.map(card => getSamplePairUrls(card)[0]))
            }
          />
          <AppButton
            variant="secondary"
            label="All samples, both sides"
            onPress={() => onClose(allUrls)}
          />
        </>
      )}
    </OverlaySheet>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  thumbnail: {width: 60, height: 80, borderRadius: RADII.control},
  labels: {flex: 1, paddingLeft: SPACING.xs},
});
