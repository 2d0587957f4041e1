import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {IconButton, Text, useTheme} from 'react-native-paper';
import {SafeAreaView} from 'react-native-safe-area-context';

interface OverlaySheetProps {
  title: string;
  onClose(): void;
}

/** A bottom sheet for `OverlayHost.showOverlay`. */
export function OverlaySheet({
  title,
  onClose,
  children,
}: PropsWithChildren<OverlaySheetProps>): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={styles.backdrop}>
      <View style={styles.dismissArea} onPointerUp={onClose} />
      <SafeAreaView
        edges={['bottom']}
        style={[styles.sheet, {backgroundColor: colors.surface}]}>
        <View style={styles.header}>
          <Text variant="titleLarge" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            size={28}
            accessibilityLabel="Close"
            onPress={onClose}
          />
        </View>
        <ScrollView contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.5)'},
  dismissArea: {flex: 1},
  sheet: {maxHeight: '92%', borderTopLeftRadius: 20, borderTopRightRadius: 20},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingTop: 4,
  },
  title: {flex: 1},
  content: {gap: 12, padding: 16, paddingTop: 4},
});
