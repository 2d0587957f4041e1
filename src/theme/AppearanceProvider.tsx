import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {z} from 'zod';
import type {KeyValueStorage} from '../platform';
import {DARK_THEME, LIGHT_THEME} from './themes';

const APPEARANCE_STORAGE_KEY = 'appearance';

const appearanceSchema = z.enum(['system', 'light', 'dark']).catch('system');
export type Appearance = z.infer<typeof appearanceSchema>;

interface AppearanceSetting {
  appearance: Appearance;
  /** Applies the appearance at once; the promise settles when it is stored. */
  setAppearance(appearance: Appearance): Promise<void>;
}

const AppearanceContext = createContext<AppearanceSetting | null>(null);

/** Icons are decorative: the control around an icon carries the label. */
const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({name, color, size}) => (
    <MaterialDesignIcons
      name={name as ComponentProps<typeof MaterialDesignIcons>['name']}
      color={color}
      size={size}
      aria-hidden
    />
  ),
};

interface AppearanceProviderProps {
  storage: KeyValueStorage;
  children: ReactNode;
}

/** Provides the Paper theme for the stored appearance. It renders nothing until that is read, so no wrong theme flashes. */
export function AppearanceProvider({
  storage,
  children,
}: AppearanceProviderProps): ReactElement | null {
  const systemScheme = useColorScheme();
  const [appearance, setAppearance] = useState<Appearance | null>(null);

  useEffect(() => {
    storage.getItem(APPEARANCE_STORAGE_KEY).then(
      storedValue => setAppearance(appearanceSchema.parse(storedValue)),
      () => setAppearance('system'),
    );
  }, [storage]);

  const setting = useMemo<AppearanceSetting | null>(
    () =>
      appearance && {
        appearance,
        setAppearance: nextAppearance => {
          setAppearance(nextAppearance);
          return storage.setItem(APPEARANCE_STORAGE_KEY, nextAppearance);
        },
      },
    [appearance, storage],
  );

  if (setting === null) {
    return null;
  }
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <AppearanceContext value={setting}>
      <PaperProvider
        theme={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}
        settings={PAPER_SETTINGS}>
        <StatusBar
          barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
        />
        {children}
      </PaperProvider>
    </AppearanceContext>
  );
}

export function useAppearance(): AppearanceSetting {
  const setting = useContext(AppearanceContext);
  if (setting === null) {
    throw new Error('useAppearance requires an AppearanceProvider ancestor');
  }
  return setting;
}
