// A browser keeps the focused field in view by itself, which leaves the animation library out of the web build.
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
  ScrollView as ShrinkingScrollView,
} from 'react-native';
