import { Dimensions, type TextProps } from 'react-native';

const DEFAULT_FONT_SIZE_PX = 16;
// react-native-web gives every Text and TextInput this attribute.
const UNSCALED_TEXT_SELECTOR = ':is([dir=auto], [dir=auto] span):not([data-scaled])';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
  stateNode: unknown;
}

/** react-native-web drops the scaling props before the DOM, so they are read from the element's React fiber. */
function findMaxScale(element: HTMLElement): number {
  const fiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  for (let owner = fiber?.return; owner && !(owner.stateNode instanceof Element); owner = owner.return) {
    const { allowFontScaling = true, maxFontSizeMultiplier } = owner.memoizedProps ?? {};
    const maxScale = allowFontScaling ? maxFontSizeMultiplier : 1;
    if (maxScale) {
      return maxScale;
    }
  }
  return Infinity;
}

function scaleNewText(fontScale: number): void {
  // All are measured before any is changed, since nested text inherits its size.
  const texts = Array.from(document.querySelectorAll<HTMLElement>(UNSCALED_TEXT_SELECTOR), (element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, scale: Math.min(fontScale, findMaxScale(element)) };
  });
  for (const { element, fontSize, lineHeight, scale } of texts) {
    element.dataset.scaled = '';
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}

/** Stands in for the phone's text size setting with the browser's font size, which react-native-web ignores. */
export function followBrowserTextSize(): void {
  const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE_PX;
  if (fontScale === 1) {
    return;
  }
  const reportFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
  new MutationObserver(() => scaleNewText(fontScale)).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
