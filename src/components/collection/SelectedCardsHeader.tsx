import {useFocusEffect} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {BackHandler, Platform} from 'react-native';
import {formatCount} from '../../utils/formatters';
import {AppButton, type PressHandler, ScreenHeader} from '../shared';

interface SelectedCardsHeaderProps {
  selectedCount: number;
  isAllSelected: boolean;
  onSelectAll: PressHandler;
  onSelectNone: PressHandler;
  onEnd: () => void;
}

/** The header in selection mode. Its back button, and Android's, end the selection. */
export function SelectedCardsHeader({
  selectedCount,
  isAllSelected,
  onSelectAll,
  onSelectNone,
  onEnd,
}: SelectedCardsHeaderProps): ReactElement {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'android') {
        const subscription = BackHandler.addEventListener(
          'hardwareBackPress',
          () => {
            onEnd();
            return true;
          },
        );
        return () => subscription.remove();
      }
    }, [onEnd]),
  );
  return (
    <ScreenHeader
      title={formatCount(selectedCount, 'selected', 'selected')}
      onBack={onEnd}
      actions={
        <AppButton
          variant="text"
          label={isAllSelected ? 'Select none' : 'Select all'}
          onPress={isAllSelected ? onSelectNone : onSelectAll}
        />
      }
    />
  );
}
