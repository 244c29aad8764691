import { BackHandler, TextInput } from 'react-native';

/** Supplies the React Native APIs that react-native-web lacks. */
export function patchReactNativeWeb(): void {
  // BottomSheetTextInput calls this on blur, and react-native-web has only its older name.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });

  // Escape stands in for Android Back.
  const backListeners: (() => unknown)[] = [];
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, listener: () => unknown) {
      backListeners.unshift(listener);
      return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
    },
  });
  window.addEventListener(
    'keyup',
    ({ key }) => key === 'Escape' && backListeners.some(listener => listener()),
  );
}
