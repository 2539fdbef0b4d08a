.inlineField {
  display: grid;
  grid-template-columns: max-content 1fr;
  align-items: center;
  column-gap: 12px;

  label {
    margin: 0;
  }
}
