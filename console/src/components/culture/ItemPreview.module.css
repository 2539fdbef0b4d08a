@font-face {
  font-family: 'Nanum Myeongjo';
  font-display: swap;
  src: url('@expo-google-fonts/nanum-myeongjo/400Regular/NanumMyeongjo_400Regular.ttf');
}

.screen {
  flex: 1;
  max-height: 844px;
  padding: 0 16px 32px;
  overflow-y: auto;
  border: 1px solid var(--color-border);
  border-radius: 32px;
  background: var(--color-background);
  scrollbar-width: thin;
}

.toolbar {
  display: flex;
  gap: 20px;
  padding: 24px 4px 16px;

  & > :first-child {
    margin-right: auto;
  }
}

.kind {
  margin: 0;
  color: var(--color-primary);
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0.03em;
  text-transform: uppercase;
}

.title {
  margin: 2px 0 4px;
  color: var(--color-heading);
  font-size: 1.5625rem;
  font-weight: 600;
  line-height: 1.25;
}

.paragraph {
  display: grid;
  margin: 0;
  white-space: pre-wrap;
}

.screen[data-kind='literature'] {
  border-color: var(--color-literatureBorder);
  background: var(--color-literatureSurface);

  & .kind {
    color: var(--color-warning);
  }

  & .title,
  & .paragraph {
    color: var(--color-onSurface);
    font-family: 'Nanum Myeongjo', serif;
    font-weight: 400;
  }

  & .title {
    font-size: 1.875rem;
  }

  & .paragraph {
    gap: 8px;
    margin-bottom: 16px;
    font-size: 1.125rem;
    line-height: 1.6;
  }
}
