export { Fragment as KeyboardRoot } from 'react';
export { View as AboveKeyboard, ScrollView as KeyboardScroll } from 'react-native';
