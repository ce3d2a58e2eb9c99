// The sheet's own input calls a native-only method on blur, and throws in a browser.
export { TextInput as SheetTextInput } from 'react-native';
