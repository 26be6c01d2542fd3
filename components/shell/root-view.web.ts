// The web build uses no gestures, and their library would add a quarter to its size.
export { View as RootView } from 'react-native';

// Scrollbars and the browser's own controls follow the system, as the theme does.
document.documentElement.style.colorScheme = 'light dark';
