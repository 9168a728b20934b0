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
import { Modal, StyleSheet, View } from 'react-native';

interface OverlayProps {
  /** The accessible name. */
  label: string;
  /** Called on Android back while this overlay is the top layer. */
  onClose: () => void;
  children: ReactNode;
}

type LayersById = ReadonlyMap<string, OverlayProps>;
type SetLayers = Dispatch<SetStateAction<LayersById>>;

const SetLayersContext = createContext<SetLayers | null>(null);

/**
 * Renders children over the whole window. A nested Overlay becomes a layer of
 * the outer Modal, because iOS leaves a modal on screen when it is dismissed
 * together with one that it presents. A layer reads the contexts above the
 * outer Overlay, not those between the two.
 */
export function Overlay(props: OverlayProps): ReactNode {
  const setLayers = use(SetLayersContext);
  return setLayers ? (
    <NestedOverlay {...props} setLayers={setLayers} />
  ) : (
    <RootOverlay {...props} />
  );
}

function RootOverlay(props: OverlayProps): ReactNode {
  const [nestedLayers, setLayers] = useState<LayersById>(new Map());
  const layers: [string, OverlayProps][] = [['root', props], ...nestedLayers];
  const topLayer = [...nestedLayers.values()].pop() ?? props;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={topLayer.label}
      onRequestClose={() => topLayer.onClose()}
    >
      <SetLayersContext value={setLayers}>
        {layers.map(([layerId, layer]) => (
          <View
            key={layerId}
            aria-hidden={layer !== topLayer}
            onAccessibilityEscape={layer.onClose}
            style={StyleSheet.absoluteFill}
          >
            {layer.children}
          </View>
        ))}
      </SetLayersContext>
    </Modal>
  );
}

function NestedOverlay({
  label,
  onClose,
  children,
  setLayers,
}: OverlayProps & { setLayers: SetLayers }): ReactNode {
  const layerId = useId();

  useLayoutEffect(() => {
    setLayers((layers) =>
      new Map(layers).set(layerId, { label, onClose, children }),
    );
  }, [layerId, label, onClose, children, setLayers]);

  // Removal is a separate effect so that an update keeps the layer order.
  useLayoutEffect(() => {
    return () =>
      setLayers(
        (layers) => new Map([...layers].filter(([id]) => id !== layerId)),
      );
  }, [layerId, setLayers]);

  return null;
}
