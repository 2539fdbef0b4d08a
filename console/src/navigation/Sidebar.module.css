.sidebar {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 204px;
  padding: 16px 12px 12px;
  border-right: 1px solid var(--color-border);
  background: var(--color-surface);
}

.logo {
  padding: 0 5px 20px;
}

.links {
  flex: 1;
}

.item {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 4px 12px;
  border-radius: 12px;
  outline-color: var(--color-primary);
  color: var(--color-onSurfaceVariant);
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;

  &:hover {
    background: var(--color-surfaceVariant);
  }

  &[aria-current='page'] {
    background: var(--color-primaryContainer);
    color: var(--color-primary);
  }

  svg {
    flex: none;
  }
}

.label {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

@media (width < 1240px) {
  .sidebar {
    width: 69px;
  }

  /* Hidden visually only, so that each link keeps its name. */
  .label {
    position: absolute;
    width: 1px;
    clip-path: inset(50%);
  }
}
