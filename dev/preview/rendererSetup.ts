import {cssInterop} from 'nativewind';
import {Animated, Appearance, SectionList} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import Reanimated from 'react-native-reanimated';

/** Closes the gaps between react-native-web and React Native that the app would otherwise hit. */
export function configureRenderer(): void {
  // On a phone these components forward className to a core component. In a browser they drop it.
  const components: React.ElementType[] = [
    Animated.View,
    Animated.Text,
    GestureHandlerRootView,
    KeyboardAvoidingView,
    KeyboardAwareScrollView,
    KeyboardStickyView,
    Reanimated.View,
    Reanimated.Text,
    SectionList,
  ];
  for (const component of components) {
    cssInterop(component as typeof SectionList, {
      className: 'style',
      contentContainerClassName: 'contentContainerStyle',
    });
  }

  Appearance.setColorScheme = colorScheme => {
    document.documentElement.style.colorScheme =
      colorScheme === 'unspecified' ? 'light dark' : colorScheme;
  };
}
