import {
  createContext,
  useId,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useAndroidBack } from '../../core/react/useAndroidBack';
import { useRequiredContext } from '../../core/react/useRequiredContext';

// Overlays render in the app's own tree, not in `Modal`: iOS presents one modal at a time, drops a
// modal that opens while another closes, and draws modals above toasts.

type OverlayStore = StoreApi<ReadonlyMap<string, ReactNode>>;

const OverlayContext = createContext<OverlayStore | null>(null);

/** Draws overlays above `children`, and hides all but the top layer from screen readers. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [store] = useState<OverlayStore>(() => createStore(() => new Map()));
  const overlays = [...useStore(store)];
  return (
    <OverlayContext value={store}>
      <View aria-hidden={overlays.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {overlays.map(([id, content], index) => (
        <View key={id} aria-hidden={index < overlays.length - 1} style={StyleSheet.absoluteFill}>
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}

/** Renders `children` in the `OverlayHost`, where the screen's route context is not available. */
export function Overlay({ onBack, children }: PropsWithChildren<{ onBack: () => void }>): null {
  const store = useRequiredContext(OverlayContext, 'OverlayHost');
  const id = useId();

  useLayoutEffect(() => {
    store.setState((overlays) => new Map(overlays).set(id, children), true);
  }, [store, id, children]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () =>
      store.setState(
        (overlays) => new Map([...overlays].filter(([overlayId]) => overlayId !== id)),
        true,
      );
  }, [store, id]);

  useAndroidBack(() => {
    const isTopOverlay = [...store.getState().keys()].at(-1) === id;
    if (isTopOverlay) {
      onBack();
    }
    return isTopOverlay;
  });

  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
