import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {ErrorState, Screen} from '../../components/shared';

/** The error boundary's fallback. Retrying remounts the services and the navigator. */
export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  return (
    <Screen>
      <ErrorState
        message="Mintgauge ran into a problem. Your saved cards are safe in your account."
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
