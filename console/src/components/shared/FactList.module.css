.list {
  margin: 0;
  font-size: var(--mantine-font-size-sm);
}

.row {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 16px;
  padding: 6px 0;

  & + & {
    border-top: 1px solid var(--color-border);
  }

  dt {
    flex: none;
    max-width: 55%;
    color: var(--color-onSurfaceVariant);
  }

  dd {
    margin: 0;
    font-weight: 600;
    text-align: right;
  }
}
