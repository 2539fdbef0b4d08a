.frame {
  position: relative;
  flex: 1;
  min-height: 320px;
}

.scrollArea {
  position: absolute;
  inset: 0;
  display: flex;
  overflow: auto;
  border-radius: 12px;
  outline-color: var(--color-primary);
  background: var(--color-border);
}

/* Auto margins center the content without clipping it once it overflows. */
.content {
  position: relative;
  flex: none;
  margin: auto;
  cursor: grab;
}

.image {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
}

.pdfPage {
  margin-block: 16px;
}
