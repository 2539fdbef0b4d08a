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

@media (48em <= width < 77.5em) {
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

@media (width < 48em) {
  .sidebar {
    flex-direction: row;
    gap: 4px;
    width: auto;
    padding: 6px 8px 6px 0;
    border-right: 0;
    border-bottom: 1px solid var(--color-border);
  }

  .logo,
  .shortcuts,
  .accountName {
    display: none;
  }

  .links {
    display: flex;
    padding-inline: 12px;
    overflow-x: auto;
    scroll-padding-inline: 12px;
    mask-image: linear-gradient(to right, transparent, black 12px calc(100% - 12px), transparent);
  }

  .item {
    flex: none;
    gap: 8px;

    &[aria-current='page'] {
      scroll-initial-target: nearest;
    }
  }
}
