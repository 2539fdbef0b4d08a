.row {
  list-style: none;
  scroll-margin-block: 40px;
}

.summary {
  flex: 1;
  min-width: 0;
}

.link {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px;
  border: 1px solid var(--color-border);
  border-radius: 16px;
  background: var(--color-surface);
  color: inherit;
  text-decoration: none;

  &:hover {
    border-color: var(--color-outline);
  }

  &[aria-current='true'] {
    border-color: var(--color-primary);
    box-shadow: inset 0 0 0 1px var(--color-primary);
  }

  &:focus-visible {
    outline: 2px dashed var(--color-primary);
    outline-offset: -2px;
  }
}
