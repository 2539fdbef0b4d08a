.semibold {
  font-weight: 600;
}

.alertMessage {
  color: var(--color-onSurface);
}

.button {
  min-height: 44px;
  padding-inline: 14px;
  font-size: 0.9375rem;
  font-weight: 600;
}

.checkbox:not(:checked) {
  border-color: var(--color-outline);
  background: var(--color-surface);
}

.input {
  --input-height: 44px;
  --input-placeholder-color: var(--color-caption);
  min-height: 44px;
  border-color: transparent;
  background: var(--color-surfaceVariant);
  color: var(--color-onSurface);
  text-overflow: ellipsis;

  &[data-error] {
    border-color: var(--color-error);
  }

  &:focus-within {
    outline: 2px solid var(--color-primary);
    outline-offset: -2px;
  }

  &[data-error]:focus-within {
    outline-color: var(--color-error);
  }
}

.inputLabel {
  margin-bottom: 4px;
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

.inputNote {
  font-size: var(--mantine-font-size-xs);
  line-height: 1.35;
}

.key {
  min-width: 26px;
  border-color: var(--color-border);
  background: var(--color-surfaceVariant);
  color: var(--color-onSurface);
  font-family: var(--font-text);
}

.dropdown {
  border: 1px solid var(--color-border);
  background: var(--color-surface);
  box-shadow: 0 8px 24px var(--color-shadow);
}

.option {
  color: var(--color-onSurface);

  &:hover,
  &:focus,
  &[data-combobox-selected] {
    background: var(--color-surfaceVariant);
  }
}

.divider {
  border-color: var(--color-border);
}

.modalTitle {
  color: var(--color-heading);
  font-size: var(--mantine-font-size-xl);
  font-weight: 600;
  line-height: 1.3;
}

.overlay {
  background: var(--color-scrim);
}

.segments {
  background: var(--color-surfaceVariant);
}

.segmentIndicator {
  background: var(--color-surface);
  box-shadow: 0 0 0 1px var(--color-border);
}

.segmentLabel {
  padding: 8px 6px;
  color: var(--color-onSurfaceVariant);
  font-weight: 400;

  &[data-active] {
    color: var(--color-onSurface);
    font-weight: 600;
  }
}

.skeleton {
  &::before {
    background: var(--color-surfaceVariant);
  }

  &::after {
    background: var(--color-border);
  }
}

.tableHeader {
  color: var(--color-caption);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

/* On a phone, a row wraps its cells below the first one. */
@media (width < 48em) {
  .table {
    display: block;

    thead,
    td:empty {
      display: none;
    }

    tbody {
      display: block;
    }

    tr {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      gap: 4px 12px;
      padding-block: 10px;
    }

    td {
      min-width: 0;
      padding: 0;

      &:first-child {
        flex-basis: 100%;
      }

      &:last-child:has(button) {
        margin-left: auto;
      }
    }
  }

  .segments {
    flex-wrap: wrap;
  }
}
