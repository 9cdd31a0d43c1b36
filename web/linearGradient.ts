// The chart library imports a native gradient view at load. Our charts draw no gradients.
export { View as default, View as LinearGradient } from 'react-native';
