import {
  type ComponentType,
  type ReactElement,
  useSyncExternalStore,
} from 'react';
import {Modal} from 'react-native';

export interface OverlayHost {
  /** The value of `Platform.Overlay`. */
  Overlay: ComponentType;
  /** Shows a view until it calls `close`. Resolves with null on Android's back button or the Escape key. */
  showOverlay<Result>(
    renderView: (close: (result: Result | null) => void) => ReactElement,
  ): Promise<Result | null>;
}

/** Lets a development adapter draw what the operating system draws for its native counterpart, one view at a time. */
export function createOverlayHost(): OverlayHost {
  const listeners = new Set<() => void>();
  let currentView: ReactElement | null = null;
  let viewCount = 0;

  function setView(view: ReactElement | null): void {
    currentView = view;
    listeners.forEach(listener => listener());
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function Overlay(): ReactElement | null {
    return useSyncExternalStore(subscribe, () => currentView);
  }

  return {
    Overlay,
    showOverlay: renderView =>
      new Promise(resolve => {
        const close: typeof resolve = result => {
          setView(null);
          resolve(result);
        };
        setView(
          <Modal
            key={++viewCount}
            transparent
            aria-label="System dialog"
            onRequestClose={() => close(null)}>
            {renderView(close)}
          </Modal>,
        );
      }),
  };
}
