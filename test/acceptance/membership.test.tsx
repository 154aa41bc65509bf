import { findCard } from '../support/library';
import { pressControl } from '../support/renderApp';
import { findHeading, renderFullLibrary } from '../support/settings';

test('acceptance check 10: New opens Membership for a non-member with 5 documents', async () => {
  const { storage } = await renderFullLibrary();
  await findCard('A');

  await pressControl('New');

  expect(await findHeading('Membership')).toBeOnTheScreen();
  expect(await storage.documents.listDocuments()).toHaveLength(5);
});
