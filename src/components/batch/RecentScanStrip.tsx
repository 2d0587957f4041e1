import {clamp} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useImageUri, useJobPhotoUri} from '../../hooks/useImageUri';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {Batch, Scan} from '../../services/jobs/groupScans';
import {
  CONTENT_COLUMN,
  FIXED_COLORS,
  MAX_FONT_SCALE,
  RADII,
  SPACING,
} from '../../theme';
import {formatCount, formatMoney} from '../../utils/formatters';
import {getJobInterruption, type JobInterruption} from '../analyzing/jobStatus';
import {AppText, CardThumbnail} from '../shared';

const MAX_VISIBLE_SCAN_COUNT = 3;
/** The width in which an item shows a whole price or status. */
const MIN_ITEM_WIDTH = 120;
const THUMBNAIL_WIDTH = 32;

const REMEDY_LABELS: Record<JobInterruption['remedy'], string> = {
  wait: 'Queued',
  retry: 'Failed',
  retake: 'Retake',
  identify: 'No credit',
};

function getStatusText(
  scan: Scan,
  interruption: JobInterruption | null,
): string {
  if (scan.type === 'job') {
    return interruption ? REMEDY_LABELS[interruption.remedy] : 'Analyzing…';
  }
  const {estimatedValue, currency} = scan.card;
  if (estimatedValue === null) {
    return scan.isPricePending ? 'Pricing…' : 'No price';
  }
  return formatMoney(estimatedValue, currency);
}

function StripItem({
  scan,
  position,
}: {
  scan: Scan;
  position: number;
}): ReactElement {
  const job = scan.type === 'job' ? scan.job : null;
  const card = scan.type === 'card' ? scan.card : null;
  const photoUri = useJobPhotoUri(job);
  const thumbnailUri = useImageUri(card?.thumbnailImageId ?? null);
  const isOnline = useIsOnline();
  const interruption = job && getJobInterruption(job, isOnline);
  const textProps = {numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE};
  return (
    <View
      accessible
      style={[
        styles.item,
        interruption &&
          interruption.remedy !== 'wait' &&
          styles.interruptedItem,
      ]}>
      <CardThumbnail
        uri={photoUri ?? thumbnailUri}
        width={THUMBNAIL_WIDTH}
        isCropped
      />
      <View style={styles.itemText}>
        <AppText {...textProps} variant="label" color="onDark">
          {card?.subjectName ?? `Card ${position}`}
        </AppText>
        <AppText
          {...textProps}
          variant="caption"
          color={card?.estimatedValue ? 'mint' : 'onDarkSecondary'}>
          {getStatusText(scan, interruption)}
        </AppText>
      </View>
    </View>
  );
}

/** The running count and total above the latest scans, newest first. `hint` shows until there is one. */
export function RecentScanStrip({
  batch,
  hint,
}: {
  batch: Batch | null;
  hint: string;
}): ReactElement {
  const scans = batch?.scans ?? [];
  const {width, fontScale} = useWindowDimensions();
  const visibleCount = clamp(
    Math.floor(width / fontScale / MIN_ITEM_WIDTH),
    2,
    MAX_VISIBLE_SCAN_COUNT,
  );
  return (
    <View style={styles.strip}>
      <View accessible aria-live="polite" style={styles.totals}>
        <AppText
          variant="bodyStrong"
          color="onDark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatCount(scans.length, 'card')}
        </AppText>
        <AppText variant="value" color="mint" allowFontScaling={false}>
          {formatMoney(batch?.totalValue ?? 0)}
        </AppText>
      </View>
      <View style={styles.items}>
        {scans.length === 0 && (
          <AppText
            variant="secondary"
            color="onDarkSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.itemText}>
            {hint}
          </AppText>
        )}
        {scans
          .slice(-visibleCount)
          .reverse()
          .map((scan, index) => (
            <StripItem
              key={scan.id}
              scan={scan}
              position={scans.length - index}
            />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    ...CONTENT_COLUMN,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
  },
  totals: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  items: {minHeight: 54, flexDirection: 'row', gap: SPACING.xs},
  item: {
    flex: 1,
    maxWidth: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: SPACING.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.control,
    backgroundColor: FIXED_COLORS.controlOnDark,
  },
  interruptedItem: {borderColor: FIXED_COLORS.cameraGuide},
  itemText: {flex: 1},
});
