.timeline {
  margin: 4px 0 0;
  padding: 0;
  list-style: none;
}

.event {
  position: relative;
  padding: 0 0 8px 32px;

  &:not(:last-child)::before {
    content: '';
    position: absolute;
    inset: 23px auto 1px 10px;
    width: 2px;
    background: var(--color-primary);
  }
}

.marker {
  position: absolute;
  left: 0;
  color: var(--color-primary);
}
