import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { StyleSheet, type Role } from 'react-native';

import { DEFAULT_VIEW_HEIGHT, WINDOW } from '../jest/nativeViewEvents';

type Element = ReturnType<typeof screen.getByRole>;
type Name = string | RegExp;

export function acceptsTouches(element: Element | null): boolean {
  if (!element) {
    return true;
  }
  const { pointerEvents, style } = element.props;
  const isBlocked =
    typeof element.type === 'string' &&
    (pointerEvents ?? StyleSheet.flatten(style)?.pointerEvents) === 'none';
  return !isBlocked && acceptsTouches(element.parent);
}

/** Waits until the control exists, is enabled and accepts touches, then presses it. */
export async function pressByRole(role: Role, name: Name): Promise<void> {
  const options = { name, disabled: false };
  const control = await waitFor(() => {
    // Unlike getByRole, queryByRole does not format the element tree for each failed attempt.
    const element = screen.queryByRole(role, options);
    if (!element || !acceptsTouches(element)) {
      throw new Error(`The ${role} ${name} is inside pointerEvents="none"`);
    }
    return element;
  }).catch((error: unknown) => {
    // If the control is missing, this throws an error that includes the element tree.
    screen.getByRole(role, options);
    throw error;
  });
  await userEvent.press(control);
}

export function pressButton(name: Name): Promise<void> {
  return pressByRole('button', name);
}

export function pressTab(name: Name): Promise<void> {
  return pressByRole('tab', name);
}

/** Waits for the text field with this label and replaces its text. */
export async function fillField(label: Name, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Scrolls the list that contains element until the row at rowIndex is at the bottom. */
export function scrollToRow(element: Element, rowIndex: number): void {
  const y = Math.max(0, (rowIndex + 1) * DEFAULT_VIEW_HEIGHT - WINDOW.height);
  fireEvent.scroll(element, {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: WINDOW.width, height: y + WINDOW.height },
      layoutMeasurement: WINDOW,
    },
  });
}
