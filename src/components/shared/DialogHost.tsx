import {noop} from 'es-toolkit';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

const DialogCountContext =
  createContext<Dispatch<SetStateAction<number>>>(noop);

/** Renders dialogs above its children, and hides the children from TalkBack meanwhile: Android ignores `aria-modal`. */
export function DialogHost({children}: PropsWithChildren): ReactElement {
  const [dialogCount, setDialogCount] = useState(0);
  return (
    <DialogCountContext value={setDialogCount}>
      <Portal.Host>
        <View
          collapsable={false}
          importantForAccessibility={
            dialogCount > 0 ? 'no-hide-descendants' : 'auto'
          }
          style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </DialogCountContext>
  );
}

export function DialogPortal({children}: PropsWithChildren): ReactElement {
  const setDialogCount = useContext(DialogCountContext);
  useEffect(() => {
    setDialogCount(count => count + 1);
    return () => setDialogCount(count => count - 1);
  }, [setDialogCount]);
  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({content: {flex: 1}});
