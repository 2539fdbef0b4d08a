.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(232px, 100%), 1fr));
  gap: 8px;
  margin: 0;
  padding: 0;
  list-style: none;
}

.day {
  display: block;
  height: 100%;
  padding: 12px;
  border: 1px solid var(--color-border);
  border-radius: 16px;
  color: inherit;
  text-decoration: none;

  &[aria-current='date'] {
    border-color: var(--color-literatureBorder);
    background: var(--color-literatureSurface);
  }

  &:hover {
    border-color: var(--color-outline);
  }
}
