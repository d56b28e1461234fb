* {
  scrollbar-width: none;
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#app {
  display: flex;
  flex-direction: column;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so this sets the padding that is derived from it. */
body > [style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  color: white;
  /* Dark on a light screen and light on a dark one. */
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 calc(var(--inset-top) * 0.65) 0 calc(var(--inset-top) * 0.9);
  font:
    600 clamp(12px, var(--inset-top) / 3, 16px) system-ui,
    sans-serif;
}

.status-bar svg {
  height: 0.8em;
}

.home-indicator {
  inset: auto calc(50% - 67px) calc(var(--inset-bottom) - 26px);
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.background-cover {
  position: fixed;
  inset: 0;
  z-index: 9999;
  display: grid;
  place-items: center;
  background: #16110dd9;
  color: #f6ecdf;
  font:
    600 16px system-ui,
    sans-serif;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A browser scrolls an overflow: hidden box to reveal a focused child. A phone only clips it. */
[class*='r-overflow-'] {
  overflow: clip !important;
}

/* A covered screen keeps its size on a phone, and its sheets are positioned by that size. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* The system text size. fontScale.ts sets these properties. */
[data-scales] {
  font-size: calc(
    var(--font-size) * min(var(--font-scale), var(--max-font-scale))
  ) !important;
  line-height: var(--line-height) !important;
}

/* On a phone, text is at most as wide as its parent, and neither text nor an icon shrinks by default. */
:where(#app div[dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

#app svg {
  flex-shrink: 0;
}
