import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../context/PlatformContext';
import type {CardCamera} from '../../hooks/capture/useCardCamera';
import {CameraAccessHelp} from './CameraAccessHelp';
import {CardGuide} from './CardGuide';

/** The camera preview under the card guide, or the reason that there is none. Children are drawn on top. */
export function CardViewfinder({
  camera: {state, cameraProps, openSettings},
  children,
}: PropsWithChildren<{camera: CardCamera}>): ReactElement {
  const {Camera} = usePlatform();
  return (
    <View style={styles.viewfinder}>
      {cameraProps && <Camera {...cameraProps} />}
      {state === 'denied' || state === 'unavailable' ? (
        <CameraAccessHelp reason={state} onOpenSettings={openSettings} />
      ) : (
        <CardGuide />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {flex: 1, overflow: 'hidden'},
});
