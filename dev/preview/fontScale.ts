import { Dimensions, Text, TextInput, type TextProps } from 'react-native';

// react-native-web sets dir on each outermost Text, and renders a nested Text as a span.
const TEXT_SELECTOR = '#app :is([dir=auto], [dir=auto] span, input, textarea)';

interface Fiber {
  type: unknown;
  memoizedProps: TextProps;
  return: Fiber | null;
}

let fontScale = 1;

/** react-native-web drops the font scaling props, so only the element's React fiber has them. */
function findTextProps(element: Element): TextProps | undefined {
  const entry = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  );
  let fiber: Fiber | null = entry?.[1] ?? null;
  while (fiber && fiber.type !== Text && fiber.type !== TextInput) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps;
}

function readFontProperties(element: HTMLElement): Record<string, string> {
  const { maxFontSizeMultiplier } = findTextProps(element) ?? {};
  const { fontSize, lineHeight } = getComputedStyle(element);
  return {
    '--font-size': fontSize,
    '--line-height':
      lineHeight === 'normal'
        ? lineHeight
        : String(parseFloat(lineHeight) / parseFloat(fontSize)),
    '--max-font-scale': String(maxFontSizeMultiplier || 'infinity'),
  };
}

/** Gives each new text element the custom properties from which phone.css calculates its size. */
function markTextElements(): void {
  const elements = document.querySelectorAll<HTMLElement>(
    `${TEXT_SELECTOR}:not([data-scales])`,
  );
  // All reads come first, because a nested Text inherits the size of its parent.
  const entries = [...elements]
    .filter(element => findTextProps(element)?.allowFontScaling !== false)
    .map(element => ({
      element,
      properties: readFontProperties(element),
    }));
  for (const { element, properties } of entries) {
    for (const [name, value] of Object.entries(properties)) {
      element.style.setProperty(name, value);
    }
    element.toggleAttribute('data-scales');
  }
}

const textObserver = new MutationObserver(markTextElements);

// react-native-web always reports 1. This listener runs before those of useWindowDimensions.
Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = fontScale;
});

/** Simulates the system text size: each text grows up to its maxFontSizeMultiplier. */
export function setFontScale(newFontScale: number): void {
  if (newFontScale === fontScale) {
    return;
  }
  fontScale = newFontScale;
  markTextElements();
  textObserver.observe(document.body, { childList: true, subtree: true });
  document.documentElement.style.setProperty('--font-scale', String(fontScale));
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
