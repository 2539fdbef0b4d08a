.tabs {
  margin-block: -8px 4px;
  box-shadow: inset 0 -1px var(--color-border);
}

.tab {
  padding: 12px clamp(6px, 2.5vw, 16px);
  color: var(--color-onSurfaceVariant);
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;

  &:hover {
    color: var(--color-onSurface);
  }

  &[aria-current='page'] {
    box-shadow: inset 0 -2px var(--color-primary);
    color: var(--color-primary);
  }
}
