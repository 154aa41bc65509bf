import { EMPTY_BODIES } from '@app/core/document/documentBody';
import type { DocumentType } from '@app/core/document/documentType';
import { serializeDocument } from '@app/core/document/serializeDocument';
import { openStorage } from '@app/mobile/src/storage/openStorage';
import { fireEvent, screen } from '@testing-library/react-native';
import { createFaultyDatabases } from '../../dev/fakes/faultyDatabases';
import { createTestServices, pressControl, renderApp } from './renderApp';

interface SeededDocument {
  readonly title: string;
  readonly type?: DocumentType;
  readonly bodyText?: string;
}

/** Starts the app on a device that already holds `seededDocuments`. */
export async function renderLibrary(...seededDocuments: SeededDocument[]) {
  const services = createTestServices();
  const storage = await openStorage(services);
  for (const { title, type = 'whiteboard', bodyText } of seededDocuments) {
    const emptyBodyText = serializeDocument(EMPTY_BODIES[type]);
    await storage.documents.createDocument({ title, type, bodyText: bodyText ?? emptyBodyText });
  }

  const faults = createFaultyDatabases(services.openDatabase);
  await renderApp({ ...services, openDatabase: faults.openDatabase });
  return { ...services, storage, faults };
}

/** Matches the accessibility label of a card, which continues with the type, time and badge. */
export function getCardName(title: string) {
  return new RegExp(`^${title}, `);
}

export function findCard(title: string) {
  return screen.findByRole('button', { name: getCardName(title) });
}

export function listCardTitles() {
  const cards = screen.queryAllByLabelText(/, (Local|Pending|Synced|Conflict)$/);
  return cards.map((card) => card.props.accessibilityLabel.split(', ')[0]);
}

export async function chooseCardAction(title: string, actionLabel: string) {
  fireEvent(await findCard(title), 'longPress');
  await pressControl(actionLabel, 'menuitem');
}
