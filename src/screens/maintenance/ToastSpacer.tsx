import { useWindowDimensions, View } from 'react-native';

const TOAST_HEIGHT = 56;

/** Ends a list, so that its last row can scroll clear of a toast. */
export function ToastSpacer() {
  return <View style={{ height: TOAST_HEIGHT * useWindowDimensions().fontScale }} />;
}
