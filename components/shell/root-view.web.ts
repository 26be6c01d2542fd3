// The web build uses no gestures, and their library would add a quarter to its size.
export { View as RootView } from 'react-native';
