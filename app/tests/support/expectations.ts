// `findBy` yields to the event loop after it has found an element, which a render can replace meanwhile. These
// functions query and assert in one step.
import { screen, waitFor } from '@testing-library/react-native';

export function expectText(text: string | RegExp) {
  return waitFor(() => expect(screen.getByText(text)).toBeOnTheScreen());
}

export function expectLabel(label: string | RegExp) {
  return waitFor(() => expect(screen.getByLabelText(label)).toBeOnTheScreen());
}

export function expectRole(role: string, options = {}) {
  return waitFor(() => expect(screen.getByRole(role, options)).toBeOnTheScreen());
}

export function expectDisplayValue(value: string | RegExp) {
  return waitFor(() => expect(screen.getByDisplayValue(value)).toBeOnTheScreen());
}

export function expectAlert(text: string | RegExp) {
  return waitFor(() => expect(screen.getByRole('alert')).toHaveTextContent(text));
}
