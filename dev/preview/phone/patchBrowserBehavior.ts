import { Dimensions, TextInput, UIManager, type MeasureOnSuccessCallback } from 'react-native';

/** A browser scrolls a clipped view to reveal a focused element, which displaces an opening sheet. */
function resetClippedScroll({ target }: Event): void {
  if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') {
    target.scrollTop = 0;
  }
}

/** react-native-web measures after a timeout, so `onLayout` can fire for a removed list row. */
function measureSynchronously(element: HTMLElement, callback: MeasureOnSuccessCallback): void {
  const { offsetLeft, offsetTop, offsetWidth, offsetHeight } = element;
  const { left, top } = element.getBoundingClientRect();
  callback(offsetLeft, offsetTop, offsetWidth, offsetHeight, left, top);
}

/** Removes the differences between a browser and a phone that affect the app. */
export function patchBrowserBehavior(): void {
  // `BottomSheetTextInput` calls this React Native method on blur; react-native-web lacks it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  Object.assign(UIManager, { measure: measureSynchronously });
  // A browser has no text size setting; the screenshot tests set this attribute instead.
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.body.dataset.fontScale ?? 1);
  });
  document.addEventListener('scroll', resetClippedScroll, { capture: true });
}
