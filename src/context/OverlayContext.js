import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

const OverlayContext = createContext(null);

/**
 * Draws dialogs and sheets above one stack screen. React Native's Modal is not
 * used, because iOS drops a presentation (Review, the share sheet, a second
 * dialog) that starts while a Modal is open or closing.
 */
export function OverlayHost({ children }) {
  const [overlays, setOverlays] = useState([]);
  return (
    <OverlayContext value={setOverlays}>
      {/* Not collapsable, or toggling aria-hidden would reparent the native screens inside. */}
      <View
        collapsable={false}
        style={styles.content}
        aria-hidden={overlays.length > 0}
      >
        {children}
      </View>
      {overlays.map(({ id, element }) => (
        <View key={id} style={StyleSheet.absoluteFill}>
          {element}
        </View>
      ))}
    </OverlayContext>
  );
}

/** Renders `children` in the nearest `OverlayHost`, with that host's contexts. */
export function OverlayPortal({ children }) {
  const id = useId();
  const setOverlays = useContext(OverlayContext);

  useLayoutEffect(() => {
    setOverlays(overlays => [...overlays, { id, element: children }]);
    return () =>
      setOverlays(overlays => overlays.filter(overlay => overlay.id !== id));
  }, [children, id, setOverlays]);

  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
