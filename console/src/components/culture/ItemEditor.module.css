.editor {
  display: flex;
  height: 100%;
}

.form {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 520px;
  background: var(--color-surface);
}

.fields,
.actions {
  padding: 16px max(24px, 50% - 400px);
}

.fields {
  position: relative;
  flex: 1;
  min-height: 200px;
  overflow-y: auto;
  scroll-padding-block: 32px;
}

.choices {
  display: grid;
  grid-template-columns: 5fr 2fr;
  gap: 12px;
}

.actions {
  border-top: 1px solid var(--color-border);
}

.preview {
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 16px;
  width: 432px;
  padding: 20px;
  border-left: 1px solid var(--color-border);
  background: var(--color-surfaceVariant);
}

@media (width < 48em) {
  .editor {
    display: block;
    height: auto;
  }

  .form {
    min-width: 0;
  }

  .fields,
  .actions {
    padding: 16px;
  }

  .choices {
    grid-template-columns: 100%;
  }

  .preview {
    width: auto;
    padding: 16px;
    border-left: 0;
  }
}
