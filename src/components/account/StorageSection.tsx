import {BYTES_PER_MEGABYTE} from '@mintgauge/core';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {useClearImageCache, useImageCacheSize} from '../../hooks/useImageCache';
import {AppText, MutationConfirmDialog, Section, SettingsRow} from '../shared';

export function StorageSection(): ReactElement {
  const {data: sizeBytes, refetch} = useImageCacheSize();
  const clearImageCache = useClearImageCache();
  const [isConfirming, setIsConfirming] = useState(false);
  useFocusEffect(
    useCallback(() => {
      void refetch();
    }, [refetch]),
  );
  return (
    <Section title="Storage" isPadded={false}>
      <SettingsRow
        icon="image-remove-outline"
        title="Clear image cache"
        accessory={
          sizeBytes !== undefined && (
            <AppText variant="secondary" color="onSurfaceVariant">
              {(sizeBytes / BYTES_PER_MEGABYTE).toFixed(1)} MB
            </AppText>
          )
        }
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <MutationConfirmDialog
          title="Clear image cache?"
          message="Your pictures stay in your account. Each downloads again when you next open it with a connection."
          confirmLabel="Clear"
          mutation={clearImageCache}
          input={undefined}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
