import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import {Keyboard, Modal, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ThemeScope} from '../context/colorSchemeContext';
import {useRequiredContext} from '../context/useRequiredContext';
import {ToastHost} from './ToastHost';

interface LayerProps extends PropsWithChildren {
  label: string;
  /** Called for Android's back button while this is the top layer. */
  onClose: () => void;
}

type LayersById = Map<string, LayerProps>;

const SetLayersContext = createContext<Dispatch<SetStateAction<LayersById>> | null>(null);

function BaseLayer(baseLayer: LayerProps): React.JSX.Element {
  const insets = useSafeAreaInsets();
  const [nestedLayers, setNestedLayers] = useState<LayersById>(new Map());
  const topLayer = [...nestedLayers.values()].at(-1) ?? baseLayer;

  return (
    <Modal
      aria-label={baseLayer.label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={topLayer.onClose}>
      <ThemeScope className="flex-1 bg-black/60">
        {/* The keyboard covers the bottom inset, which each sheet already pads. */}
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={StyleSheet.absoluteFill}>
          <SetLayersContext value={setNestedLayers}>
            <View className="flex-1">
              <View aria-hidden={topLayer !== baseLayer} collapsable={false} className="flex-1">
                {baseLayer.children}
              </View>
              {[...nestedLayers].map(([id, layer]) => (
                <View
                  key={id}
                  role="dialog"
                  aria-label={layer.label}
                  aria-hidden={topLayer !== layer}
                  className="absolute inset-0 bg-black/60">
                  {layer.children}
                </View>
              ))}
            </View>
          </SetLayersContext>
        </KeyboardAvoidingView>
        <ToastHost />
      </ThemeScope>
    </Modal>
  );
}

function NestedLayer({label, onClose, children}: LayerProps): null {
  const id = useId();
  const setLayers = useRequiredContext(SetLayersContext, 'SetLayersContext');

  useLayoutEffect(() => {
    setLayers(layers => new Map(layers).set(id, {label, onClose, children}));
  }, [children, id, label, onClose, setLayers]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setLayers(layers => new Map([...layers].filter(([layerId]) => layerId !== id)));
  }, [id, setLayers]);

  return null;
}

/**
 * Shows `children` over a scrim and above the keyboard. A layer inside another one renders in that
 * layer's Modal, because iOS leaves a Modal on screen when it unmounts while presenting another.
 * A nested layer receives `children` one commit late, so its text inputs must hold their own value
 * or subscribe to it, as SearchField and FormTextField do.
 */
export function SheetLayer(props: LayerProps): React.JSX.Element {
  return useContext(SetLayersContext) ? <NestedLayer {...props} /> : <BaseLayer {...props} />;
}
