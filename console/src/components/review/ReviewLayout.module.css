.review {
  display: flex;
  flex: 1;
  min-width: 0;
}

.documents {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 8px;
  min-width: 0;
  padding: 16px;
}

.panel {
  display: flex;
  flex: none;
  flex-direction: column;
  width: clamp(340px, 26vw, 460px);
  overflow-y: auto;
  background: var(--color-surface);
}

.header {
  display: flex;
  align-items: center;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px;
  padding: 21px 20px 8px;
}

.details {
  display: grid;
  flex: 1;
  grid-template-columns: 100%;
  grid-auto-rows: max-content;
  gap: 14px;
  min-height: 160px;
  overflow-y: auto;
  padding: 0 20px 20px;
  outline-color: var(--color-primary);
  outline-offset: -2px;
}

.decision {
  display: grid;
  grid-template-columns: 100%;
  gap: 10px;
  padding: 12px 20px 16px;
  border-top: 1px solid var(--color-border);
}

@media (width < 1040px) {
  .review {
    display: block;
    overflow-y: auto;
  }

  .documents {
    min-height: 80dvh;
  }

  .panel {
    width: auto;
  }
}

@media (width < 48em) {
  .documents {
    min-height: 60dvh;
    padding-top: 0;
  }
}
