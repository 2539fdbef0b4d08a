.format {
  padding: 16px;
  border-radius: 12px;
  background: var(--color-background);
}

.example {
  margin: 0;
  padding: 12px;
  border: 1px solid var(--color-border);
  border-radius: 12px;
  background: var(--color-surface);
  font-family: var(--mantine-font-family-monospace), var(--font-text);
  font-size: 0.75rem;
  white-space: pre-wrap;
}
