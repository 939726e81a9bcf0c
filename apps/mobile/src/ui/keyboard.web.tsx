// The browser resizes the page for the keyboard, and keyboard-controller would add 745 kB.
export { Fragment as AboveKeyboard, Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardScrollView } from 'react-native';
