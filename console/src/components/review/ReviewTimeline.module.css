.timeline {
  display: grid;
  grid-template-columns: 100%;
  gap: 6px;
  margin: 0;
  padding: 0;
  list-style: none;
}

.event {
  position: relative;
  padding-left: 32px;

  &:not(:last-child)::before {
    content: '';
    position: absolute;
    inset: 23px auto -5px 10px;
    width: 2px;
    background: var(--color-primary);
  }
}

.marker {
  position: absolute;
  left: 0;
  color: var(--color-primary);
}
