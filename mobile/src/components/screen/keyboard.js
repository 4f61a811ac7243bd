import { useRef } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';

export { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

/** For a scroll view that the keyboard shortens. Android keeps its focused field in view, and iOS has to be told. */
export function ShrinkingScrollView(props) {
  const scroller = useRef(null);
  const content = useRef(null);

  function revealField({ nativeEvent: { layout } }) {
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - (layout.height - height) / 2), animated: false }),
    );
  }

  const onLayout = Platform.OS === 'ios' ? revealField : undefined;
  return <ScrollView ref={scroller} innerViewRef={content} onLayout={onLayout} {...props} />;
}
