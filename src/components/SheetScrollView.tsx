import {useRef, type PropsWithChildren} from 'react';
import {ScrollView, View, type HostInstance, type LayoutChangeEvent} from 'react-native';

// Room for the hint or error under an input.
const INPUT_CLEARANCE = 32;

/**
 * The scrolling body of a sheet. The keyboard shrinks it, and React Native's iOS scroll view does
 * not then keep the focused input visible. KeyboardAwareScrollView assumes a view of fixed size.
 */
export function SheetScrollView({children}: PropsWithChildren): React.JSX.Element {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<HostInstance>(null);
  const viewportRef = useRef({offset: 0, height: 0});

  function revealFocusedInput({nativeEvent: {layout}}: LayoutChangeEvent): void {
    const hasShrunk = layout.height < viewportRef.current.height;
    viewportRef.current.height = layout.height;
    if (!hasShrunk || !contentRef.current) {
      return;
    }
    focusedInputRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + INPUT_CLEARANCE - layout.height;
      if (minOffset > viewportRef.current.offset) {
        scrollViewRef.current?.scrollTo({y: minOffset, animated: false});
      }
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => (viewportRef.current.offset = event.nativeEvent.contentOffset.y)}
      onLayout={revealFocusedInput}>
      <View
        ref={contentRef}
        onFocus={event => (focusedInputRef.current = event.target)}
        onBlur={() => (focusedInputRef.current = null)}
        className="gap-3 px-4 pb-4 pt-1">
        {children}
      </View>
    </ScrollView>
  );
}
