.hint {
  display: inline-block;
  min-width: 18px;
  border: 1px solid color-mix(in srgb, currentColor 35%, transparent);
  border-radius: 5px;
  font: 600 0.6875rem/16px var(--font-text);
  text-align: center;
}

@media (width < 48em) {
  .hint {
    display: none;
  }
}
