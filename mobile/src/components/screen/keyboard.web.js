import { ScrollView } from 'react-native';

/** Takes focus, so that the arrow keys can scroll a page that is only text. */
const FocusableScrollView = (props) => <ScrollView tabIndex={0} {...props} />;

// A browser keeps the focused field in view by itself, which leaves the animation library out of the web build.
export { View as KeyboardAvoidingView, View as KeyboardStickyView } from 'react-native';
export { FocusableScrollView as KeyboardAwareScrollView, FocusableScrollView as ShrinkingScrollView };
