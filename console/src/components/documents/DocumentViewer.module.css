.thumbnails {
  display: flex;
  gap: 8px;
  overflow-x: auto;
  padding: 4px;
}

.thumbnail {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  width: 68px;
  height: 68px;
  overflow: hidden;
  border: 2px solid var(--color-border);
  border-radius: 12px;
  background: var(--color-surface);

  &:hover {
    border-color: var(--color-outline);
  }

  &[aria-pressed='true'] {
    border-color: var(--color-primary);
  }

  img {
    width: 100%;
    height: 100%;
    object-fit: cover;
    object-position: top;
  }
}

.typeLabel {
  position: absolute;
  top: 3px;
  right: 3px;
  padding: 0 4px;
  border-radius: 6px;
  background: var(--color-onSurface);
  color: var(--color-surface);
  font-size: 0.625rem;
  font-weight: 600;
}

.flags {
  position: absolute;
  inset: auto 0 0;
  display: grid;
  color: var(--color-onPrimary);
  font-size: 0.6875rem;
  font-weight: 600;
  text-align: center;
}

.newFlag {
  background: var(--color-primary);
}

.duplicateFlag {
  background: var(--color-warning);
}
