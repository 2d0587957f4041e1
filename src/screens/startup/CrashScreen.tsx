import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {SafeAreaView} from 'react-native-safe-area-context';
import {ErrorState} from '../../components/shared';
import {createStyleHook} from '../../theme';

/** The error boundary's fallback. Retrying remounts the services and the navigator. */
export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ErrorState
        message="Mintgauge ran into a problem. Your saved cards are safe in your account."
        onRetry={resetErrorBoundary}
      />
    </SafeAreaView>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
