import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {type ExportTask, useExport} from '../../hooks/useExport';
import {getErrorMessage} from '../../services/api/errors';
import {createStyleHook, RADII, SPACING, useAppTheme} from '../../theme';
import {
  AppDialog,
  AppIcon,
  AppText,
  type IconName,
  Notice,
  Touchable,
} from '../shared';

export interface ExportFormat extends ExportTask {
  icon: IconName;
  title: string;
  description: string;
}

export function createEbayFormat(cardIds: readonly string[]): ExportFormat {
  return {
    icon: 'tag-outline',
    title: cardIds.length === 1 ? 'eBay draft listing' : 'eBay draft listings',
    description: 'Upload in Seller Hub, under Reports',
    shareFile: exporter => exporter.shareEbayDrafts(cardIds),
  };
}

interface ExportDialogProps {
  title: string;
  formats: readonly ExportFormat[];
  onClose: () => void;
  /** Shown above the formats. */
  children?: ReactNode;
}

/** Offers file formats. A tap builds the file and opens the share sheet. */
export function ExportDialog({
  title,
  formats,
  onClose,
  children,
}: ExportDialogProps): ReactElement {
  const styles = useStyles();
  const {colors} = useAppTheme();
  const {
    mutate: exportFile,
    isPending,
    variables: activeFormat,
    error,
  } = useExport<ExportFormat>();
  return (
    <AppDialog title={title} onDismiss={onClose}>
      {children}
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <View style={styles.formats}>
        {formats.map(format => {
          const isActive = isPending && format.title === activeFormat.title;
          return (
            <Touchable
              key={format.title}
              aria-busy={isActive}
              disabled={isPending && !isActive}
              onPress={() =>
                isPending || exportFile(format, {onSuccess: onClose})
              }
              style={styles.format}>
              <View style={styles.icon}>
                {isActive ? (
                  <ActivityIndicator
                    color={colors.primary}
                    aria-label="Preparing the file"
                  />
                ) : (
                  <AppIcon name={format.icon} color="primary" />
                )}
              </View>
              <View style={styles.text}>
                <AppText variant="bodyStrong">{format.title}</AppText>
                <AppText variant="caption" color="onSurfaceVariant">
                  {format.description}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </AppDialog>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  formats: {gap: SPACING.sm},
  format: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: RADII.row,
  },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.primaryContainer,
  },
  text: {flex: 1},
}));
