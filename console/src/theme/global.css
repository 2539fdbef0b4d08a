:root {
  /* Figtree has neither ₩ nor Hangul. */
  --font-text: Figtree, 'Pretendard Variable', system-ui, sans-serif;
}

:root:lang(ko) {
  --font-text: 'Pretendard Variable', system-ui, sans-serif;
}

body {
  background: var(--color-background);
  overflow-wrap: anywhere;
  word-break: keep-all;
}

h1 {
  color: var(--color-heading);
}
