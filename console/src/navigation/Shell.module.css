.shell {
  display: flex;
  height: 100dvh;
}

.main {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: auto;
}

@media (width < 48em) {
  .shell {
    flex-direction: column;
  }
}
