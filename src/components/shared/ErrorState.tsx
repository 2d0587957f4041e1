import type {ReactElement} from 'react';
import {AppButton} from './AppButton';
import {EmptyState} from './EmptyState';
import type {PressHandler} from './useSinglePress';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: PressHandler;
}

export function ErrorState({
  title = 'Something went wrong',
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={title}
      message={message}>
      <AppButton label="Try again" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
