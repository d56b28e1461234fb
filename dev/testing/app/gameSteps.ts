import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { openThread } from './chatSteps';

/** Starts the app in the thread of the group that createTestGroup makes. */
export async function renderGroupThread(
  ...parameters: Parameters<typeof renderApp>
) {
  const result = await renderApp(...parameters);
  await openThread('Lake crew');
  return result;
}

export function findCheckedRadio(name: string | RegExp) {
  return screen.findByRole('radio', { name, checked: true });
}
