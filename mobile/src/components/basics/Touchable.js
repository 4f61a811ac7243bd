import { Pressable } from 'react-native';

/** Anything that can be tapped: it dims while pressed, and fades while disabled. */
export function Touchable({ role = 'button', label, disabled, onPress, style, ...rest }) {
  // Browsers press only buttons with the space bar, though people expect it of every toggle.
  const pressOnSpace = (event) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress?.(event);
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      // React Native for Web would wait 50 ms before dimming. Phones don't.
      delayPressIn={0}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      style={({ pressed }) => [disabled && { opacity: 0.5 }, style, pressed && { opacity: 0.7 }]}
      {...rest}
    />
  );
}
