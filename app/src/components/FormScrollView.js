import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

/** The room kept under the focused input, for its error message. */
const INPUT_CLEARANCE = 40;

/** A ScrollView that keeps its focused input visible when the keyboard shrinks it. */
export function FormScrollView(scrollViewProps) {
  const scrollRef = useRef(null);
  const offsetRef = useRef(0);
  // Screens lower in the stack stay mounted, and receive the same keyboard events.
  const containsFocusRef = useRef(false);

  function revealFocusedInput() {
    if (!containsFocusRef.current || !Keyboard.isVisible()) return;
    const scrollView = scrollRef.current;
    TextInput.State.currentlyFocusedInput()?.measureInWindow((_x, inputY, _width, inputHeight) => {
      scrollView.getNativeScrollRef().measureInWindow((_viewX, viewY, _viewWidth, viewHeight) => {
        const viewBottom = viewY + viewHeight;
        const overlap = inputY + inputHeight + INPUT_CLEARANCE - viewBottom;
        if (overlap > 0) scrollView.scrollTo({ y: offsetRef.current + overlap });
      });
    });
  }

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={(event) => {
        offsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      onFocus={() => {
        containsFocusRef.current = true;
      }}
      onBlur={() => {
        containsFocusRef.current = false;
      }}
      onLayout={revealFocusedInput}
      {...scrollViewProps}
    />
  );
}
