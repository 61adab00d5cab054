// Each function runs in the page, so it can use nothing else in this file.
// React Native Web gives each outermost Text element a `dir` attribute.

interface Fiber {
  return: Fiber | null;
  memoizedProps?: {
    allowFontScaling?: boolean;
    maxFontSizeMultiplier?: number;
    adjustsFontSizeToFit?: boolean;
  } | null;
}

/** Applies the Text props that a phone honours and React Native Web ignores. */
export function emulateFontScaling(fontScale: number) {
  /** A phone shrinks text further, but the result would be hard to read. */
  const MIN_SHRINK_FACTOR = 0.6;

  function findTextProps(element: Element) {
    let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber'),
    )?.[1];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    return fiber?.memoizedProps;
  }

  /** `scrollWidth` is rounded, and a fraction of a pixel is enough for an ellipsis. */
  function hasRoomForText(element: Element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    return (
      element.scrollWidth <= element.clientWidth &&
      range.getBoundingClientRect().width <= element.getBoundingClientRect().width
    );
  }

  const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto]')].flatMap((element) => {
    const props = findTextProps(element);
    if (!props) return [];
    const scale =
      props.allowFontScaling === false ? 1 : Math.min(fontScale, props.maxFontSizeMultiplier!);
    const { fontSize, lineHeight } = getComputedStyle(element);
    const size = parseFloat((element.dataset.fontSize ??= fontSize)) * scale;
    element.style.fontSize = `${size}px`;
    element.style.lineHeight = `${parseFloat((element.dataset.lineHeight ??= lineHeight)) * scale}px`;
    return props.adjustsFontSizeToFit ? [{ element, size }] : [];
  });
  for (const { element, size } of texts) {
    for (let factor = 0.95; factor >= MIN_SHRINK_FACTOR; factor -= 0.025) {
      if (hasRoomForText(element)) break;
      element.style.fontSize = `${size * factor}px`;
    }
  }
}

/** The height by which the longest scrolling view exceeds its frame, in the open sheet if any. */
export function measureOverflow() {
  const root = document.querySelector('[role=dialog]') ?? document;
  const overflows = [...root.querySelectorAll('div')]
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

/** Text that is truncated, or that extends past the side of a view that cannot scroll to it. */
export function listClippedTexts() {
  function isCutOff(element: Element) {
    const { left, right } = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX } = getComputedStyle(parent);
      if (overflowX === 'auto') return false;
      const frame = parent.getBoundingClientRect();
      if (overflowX === 'hidden' && (left < frame.left - 1 || right > frame.right + 1)) return true;
    }
    return false;
  }

  function isTruncated(element: Element) {
    const fontSize = parseFloat(getComputedStyle(element).fontSize);
    return (
      element.scrollWidth > element.clientWidth ||
      element.scrollHeight > element.clientHeight + fontSize / 2
    );
  }

  return [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
    .filter((element) => element.checkVisibility() && (isTruncated(element) || isCutOff(element)))
    .map((element) => element.textContent);
}

/** Everything that is shown or spoken. */
export function listTexts() {
  return [...document.querySelectorAll('body :not(script, style, noscript)')].flatMap((element) => [
    ...[...element.childNodes].flatMap((node) => (node instanceof Text ? node.data : [])),
    ...['aria-label', 'aria-valuetext', 'placeholder', 'alt'].flatMap(
      (name) => element.getAttribute(name) ?? [],
    ),
  ]);
}
