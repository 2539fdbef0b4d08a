.workspace {
  display: flex;
  height: 100%;
  background: var(--color-surfaceVariant);
}

.queue {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 280px;
  border-right: 1px solid var(--color-border);
  background: var(--color-background);
}

/* The filters share a line while their selected labels fit on it. */
.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;

  > * {
    flex: auto;
  }

  input {
    field-sizing: content;
    padding-inline: 10px 26px;
    font-size: var(--mantine-font-size-xs);
  }
}

.list {
  display: grid;
  flex: 1;
  grid-template-columns: 100%;
  grid-auto-rows: max-content;
  gap: 8px;
  overflow-y: auto;
  padding: 0 14px 14px;
}

.hints {
  display: flex;
  justify-content: center;
  gap: 16px;
  padding: 8px;
  border-top: 1px solid var(--color-border);
  color: var(--color-caption);
  font-size: 0.75rem;
}

@media (width < 48em) {
  .workspace {
    flex-direction: column;
  }

  .queue {
    flex: 1;
    width: auto;
    border-right: 0;
  }

  .list {
    flex: none;
    overflow-y: visible;
  }

  .workspace[data-has-selection='true'] .queue,
  .hints {
    display: none;
  }
}
