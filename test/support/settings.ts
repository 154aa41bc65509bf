import { screen } from '@testing-library/react-native';
import { renderLibrary } from './library';
import { pressControl } from './renderApp';

/** Starts the app for a non-member who has five documents, titled A to E. */
export function renderFullLibrary() {
  return renderLibrary(...Array.from('ABCDE', (title) => ({ title })));
}

export function openSettings() {
  return pressControl(/Settings/, /button|tab/);
}

export async function pressButtons(...names: string[]) {
  for (const name of names) await pressControl(name);
}

export function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

/** Buys the subscription, which turns sync on, and ends in Settings. */
export async function startTrial() {
  await openSettings();
  await pressButtons('Membership', 'Start free trial', 'OK', 'Back');
}
