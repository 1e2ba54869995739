// These functions run in the page. A browser has no text size setting, so they imitate one.

/** Scales text as a 200% system setting does, and returns the function that restores it. */
export async function enlargeText() {
  function setFontScale(fontScale) {
    document.body.dataset.fontScale = fontScale;
    visualViewport.dispatchEvent(new Event('resize'));
    return new Promise(requestAnimationFrame);
  }

  await setFontScale(2);
  // The limits of ui/Text, by font size.
  const maxScales = { 11: 1.2, 28: 1.4, 32: 1.3, 48: 1.1 };
  const elements = document.querySelectorAll(
    ':is(div[dir="auto"], div[dir] > span, [role="heading"], input, textarea):not([aria-hidden="true"] *)',
  );
  const animations = [...elements].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = maxScales[parseFloat(fontSize)] ?? 2;
    const scaledStyle = {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`,
    };
    // A finished animation overrides the style without changing what React has set.
    return element.animate(scaledStyle, { fill: 'forwards' });
  });
  return () => {
    animations.forEach((animation) => animation.cancel());
    return setFontScale(1);
  };
}

/** Returns each text that is taller than its fixed-height parent, or truncated although it is short. */
export function listClippedTexts() {
  // A longer text is a preview or an unusually long name, which can end in an ellipsis.
  const MAX_UNTRUNCATED_LENGTH = 40;
  const GLYPH_OVERFLOW_PX = 8;
  const isTallerThanParent = (text) => text.offsetHeight > text.parentElement.offsetHeight + 1;
  const isTruncated = (text) =>
    text.textContent.length <= MAX_UNTRUNCATED_LENGTH &&
    (text.scrollWidth > text.clientWidth + 1 ||
      text.scrollHeight > text.clientHeight + GLYPH_OVERFLOW_PX);
  return [
    ...document.querySelectorAll(
      ':is(div[dir="auto"], [role="heading"]):not([aria-hidden="true"] *)',
    ),
  ]
    .filter((text) => text.checkVisibility() && (isTallerThanParent(text) || isTruncated(text)))
    .map((text) => text.textContent);
}
