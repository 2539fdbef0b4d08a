import { describe, expect, it } from 'vitest';
import { validatePinStrength } from './pin-policy.js';

describe('validatePinStrength', () => {
  it.each([
    ['000000', 'PIN_IDENTICAL_DIGITS'],
    ['123456', 'PIN_SEQUENTIAL_DIGITS'],
    ['654321', 'PIN_SEQUENTIAL_DIGITS'],
    ['567890', 'PIN_SEQUENTIAL_DIGITS'],
    ['850301', 'PIN_MATCHES_BIRTH_DATE'],
    ['030185', 'PIN_MATCHES_BIRTH_DATE'],
    ['010385', 'PIN_MATCHES_BIRTH_DATE'],
  ])('refuses %s with %s', (pin, code) => {
    expect(() => validatePinStrength(pin, '1985-03-01')).toThrow(expect.objectContaining({ code }));
  });

  it.each(['135790', '123457', '111112', '850302'])('accepts %s', (pin) => {
    expect(() => validatePinStrength(pin, '1985-03-01')).not.toThrow();
  });
});
