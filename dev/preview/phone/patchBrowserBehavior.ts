import { TextInput } from 'react-native';

/** A browser scrolls a clipped view to reveal a focused element, which displaces an opening sheet. */
function resetClippedScroll({ target }: Event): void {
  if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') {
    target.scrollTop = 0;
  }
}

/** Removes the differences between a browser and a phone that affect the app. */
export function patchBrowserBehavior(): void {
  // `BottomSheetTextInput` calls this React Native method on blur; react-native-web lacks it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  document.addEventListener('scroll', resetClippedScroll, { capture: true });
}
