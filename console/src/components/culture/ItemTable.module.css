.row {
  position: relative;

  &:hover {
    background: var(--color-background);
  }
}

.summary {
  min-width: 0;
}

.link {
  color: inherit;
  font-weight: 600;
  text-decoration: none;

  /* Extends the link over its row. */
  &::after {
    position: absolute;
    content: '';
    inset: 0;
  }
}
