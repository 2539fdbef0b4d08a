/* Hover and keyboard focus of every Touchable and field. React Native styles cannot express these states. */

:is([role='button'], [role='link'], [role='tab'], [role='radio'], [role='checkbox']):focus-visible {
  z-index: 1;
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}

/* A scrolling area would clip a ring outside it. */
div[tabindex='0']:not([role]):focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: -2px;
  border-radius: 12px;
}

@media (hover: hover) {
  :is([role='button'], [role='link'], [role='tab'], [role='radio'], [role='checkbox']):not(
      [aria-disabled='true']
    ):hover::after {
    content: '';
    position: absolute;
    inset: 0;
    border-radius: inherit;
    background: var(--color-heading);
    opacity: 0.06;
    pointer-events: none;
  }

  :is(input, textarea):hover:not(:focus) {
    border-color: var(--color-primary);
  }
}
