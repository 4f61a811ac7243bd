// A browser has no keychain. There AsyncStorage is localStorage.
export { default as secretStore } from '@react-native-async-storage/async-storage';
