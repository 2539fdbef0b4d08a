import type { ConvertCSSVariablesInput } from '@mantine/core';
import { type ColorName, COLORS, type Colors } from '@ondam/app/src/theme/colors';

/** The CSS value of a color role in the current color scheme. */
export function getColor(name: ColorName): string {
  return `var(--color-${name})`;
}

function createSchemeVariables(colors: Colors): Record<string, string> {
  return {
    ...Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--color-${name}`, value])),
    '--mantine-color-body': colors.surface,
    '--mantine-color-text': colors.onSurface,
    '--mantine-color-dimmed': colors.caption,
    '--mantine-color-placeholder': colors.caption,
    '--mantine-color-error': colors.error,
    '--mantine-color-anchor': colors.primary,
    '--mantine-color-default-border': colors.border,
    '--mantine-color-disabled': colors.surfaceVariant,
    '--mantine-color-disabled-color': colors.disabled,
    '--mantine-color-disabled-border': colors.border,
  };
}

export function resolveCssVariables(): ConvertCSSVariablesInput {
  return { variables: {}, light: createSchemeVariables(COLORS.light), dark: createSchemeVariables(COLORS.dark) };
}
