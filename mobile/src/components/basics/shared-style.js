import { StyleSheet } from 'react-native';

/**
 * Gives one registered style for each set of values. React Native for Web turns that into CSS classes once, whereas
 * it converts a plain style object again for every element, on every render.
 */
export function sharedStyle(describe) {
  const styles = new Map();
  return (...values) => {
    const key = values.join();
    if (!styles.has(key)) styles.set(key, StyleSheet.create({ style: describe(...values) }).style);
    return styles.get(key);
  };
}
