import './interactionStates.css';
import { focusManager } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { useTheme } from '../../theme/ThemeContext';

const SELECTION_CONTROLS = '[role="checkbox"], [role="radio"], [role="tab"]';

/** React Native for Web presses these controls with Enter only. */
function pressOnSpaceKey(event: KeyboardEvent): void {
  if (event.key === ' ' && event.target instanceof HTMLElement && event.target.matches(SELECTION_CONTROLS)) {
    event.preventDefault();
    event.target.click();
  }
}

/** A window that stayed visible beside another one gets no visibility change when the member returns to it. */
function reportWindowFocus(): void {
  focusManager.onFocus();
}

export function BrowserIntegration(): ReactNode {
  const { colors } = useTheme();

  useEffect(() => {
    document.documentElement.style.setProperty('--color-primary', colors.primary);
    document.documentElement.style.setProperty('--color-heading', colors.heading);
  }, [colors]);

  useEffect(() => {
    window.addEventListener('keydown', pressOnSpaceKey);
    window.addEventListener('focus', reportWindowFocus);
    return () => {
      window.removeEventListener('keydown', pressOnSpaceKey);
      window.removeEventListener('focus', reportWindowFocus);
    };
  }, []);

  return null;
}
