import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {CONTENT_COLUMN, RADII} from '../../theme';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 72;

type ShowSnackbar = (message: string) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function SnackbarProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [snackbar, setSnackbar] = useState({
    key: 0,
    message: '',
    isVisible: false,
  });
  // A new key remounts the snackbar, which restarts its timeout.
  const showSnackbar = useCallback<ShowSnackbar>(
    message =>
      setSnackbar(({key}) => ({key: key + 1, message, isVisible: true})),
    [],
  );
  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      <Snackbar
        key={snackbar.key}
        visible={snackbar.isVisible}
        duration={Snackbar.DURATION_SHORT}
        onDismiss={() =>
          setSnackbar(current => ({...current, isVisible: false}))
        }
        wrapperStyle={styles.wrapper}
        style={styles.snackbar}>
        {snackbar.message}
      </Snackbar>
    </SnackbarContext>
  );
}

/** Returns a function that shows a brief message at the bottom of the screen. */
export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(SnackbarContext);
  if (showSnackbar === null) {
    throw new Error('useSnackbar requires a SnackbarProvider ancestor');
  }
  return showSnackbar;
}

const styles = StyleSheet.create({
  wrapper: {...CONTENT_COLUMN, bottom: BOTTOM_OFFSET},
  snackbar: {borderRadius: RADII.control},
});
