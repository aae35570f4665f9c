import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** By their owners' ids, the topmost last. */
type Layers = ReadonlyMap<string, ReactNode>;

const SetLayers = createContext<Dispatch<SetStateAction<Layers>> | null>(null);

/**
 * Draws its children over every screen. They see the contexts round `TopLayerHost`, and not their screen's.
 *
 * React Native's `Modal` will not do. iOS never shows one that is presented while a picker is still closing, and on
 * Android it is a window of its own, whose keyboard the app is not told of.
 */
export function TopLayer({ children }: { children: ReactNode }) {
  const id = useId();
  const setLayers = use(SetLayers);
  if (!setLayers) throw new Error('A TopLayer needs a TopLayerHost round it');
  useLayoutEffect(() => setLayers((layers) => new Map(layers).set(id, children)), [setLayers, id, children]);
  useLayoutEffect(
    () => () => setLayers((layers) => new Map([...layers].filter(([other]) => other !== id))),
    [setLayers, id],
  );
  return null;
}

/** While it is covered, screen readers and the keyboard cannot reach into it. */
function Layer({ isCovered, children }: { isCovered: boolean; children: ReactNode }) {
  const reach = Platform.OS === 'web' ? { inert: isCovered } : { 'aria-hidden': isCovered };
  return (
    // A flattened view would remount its children whenever it is covered.
    <View collapsable={false} {...reach} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

export function TopLayerHost({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState<Layers>(new Map());
  return (
    <SetLayers value={setLayers}>
      <Layer isCovered={layers.size > 0}>{children}</Layer>
      {[...layers].map(([id, content], index) => (
        <Layer key={id} isCovered={index < layers.size - 1}>
          {content}
        </Layer>
      ))}
    </SetLayers>
  );
}
