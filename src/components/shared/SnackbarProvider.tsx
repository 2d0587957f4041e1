import {useIsFocused} from '@react-navigation/native';
import {noop} from 'es-toolkit';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {CONTENT_COLUMN, RADII} from '../../theme';

type ShowSnackbar = (message: string) => void;

const ShowSnackbarContext = createContext<ShowSnackbar | null>(null);
const SnackbarMessageContext = createContext<string | null>(null);

export function SnackbarProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  // The object's identity restarts the timeout when a message repeats.
  const [snackbar, setSnackbar] = useState<{message: string} | null>(null);
  const showSnackbar = useCallback<ShowSnackbar>(
    message => setSnackbar({message}),
    [],
  );
  useEffect(() => {
    if (snackbar !== null) {
      const timeout = setTimeout(
        () => setSnackbar(null),
        Snackbar.DURATION_SHORT,
      );
      return () => clearTimeout(timeout);
    }
  }, [snackbar]);
  return (
    <ShowSnackbarContext value={showSnackbar}>
      <SnackbarMessageContext value={snackbar?.message ?? null}>
        {children}
      </SnackbarMessageContext>
    </ShowSnackbarContext>
  );
}

/** Shows the current message at the bottom of its parent while its screen has focus. */
export function SnackbarOutlet({
  bottomInset,
}: {
  bottomInset: number;
}): ReactElement | null {
  const message = useContext(SnackbarMessageContext);
  return useIsFocused() && message !== null ? (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={noop}
      wrapperStyle={[styles.wrapper, {paddingBottom: bottomInset}]}
      style={styles.snackbar}>
      {message}
    </Snackbar>
  ) : null;
}

/** Returns a function that shows a brief message above the screen's footer. */
export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(ShowSnackbarContext);
  if (showSnackbar === null) {
    throw new Error('useSnackbar requires a SnackbarProvider ancestor');
  }
  return showSnackbar;
}

const styles = StyleSheet.create({
  wrapper: CONTENT_COLUMN,
  snackbar: {borderRadius: RADII.control},
});
