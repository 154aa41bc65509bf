import { createPlottedTable } from '@app/core/graph/table/test/createTable';
import { screen } from '@testing-library/react-native';
import { createGraphBody } from '../support/graphBody';
import { openDocument, pressControl } from '../support/renderApp';

async function openTableMenu() {
  const services = await openDocument(createGraphBody([], { table: createPlottedTable([7, 8]) }));
  await pressControl('Table', 'tab');
  await pressControl('Table options');
  return services;
}

async function pasteText(text: string) {
  const { readClipboardText } = await openTableMenu();
  readClipboardText.mockResolvedValue(text);
  await pressControl('Paste', 'menuitem');
}

test('a rejected paste leaves the table unchanged', async () => {
  await pasteText('1\t2\n'.repeat(501));

  await pressControl('OK');

  expect(screen.getByLabelText('Row 1 x: 7')).toBeVisible();
});

test('an ambiguous number is imported as the user chooses', async () => {
  await pasteText('1\t1,250');

  await pressControl('It marks thousands', 'menuitem');

  expect(screen.getByLabelText('Row 1 y: 1250')).toBeVisible();
});

test('an empty clipboard gets a message', async () => {
  await pasteText('');

  expect(screen.getByText(/There is nothing to paste/)).toBeVisible();
});

test('an imported CSV file replaces the rows', async () => {
  const { filePicker } = await openTableMenu();
  filePicker.setFile('t;v\r\n0,5;4,9\r\n');

  await pressControl('Import CSV', 'menuitem');

  expect(screen.getByLabelText('Row 1 y: 4.9')).toBeVisible();
});

test('an oversized file is refused by its size', async () => {
  const { filePicker } = await openTableMenu();
  filePicker.setFile('1,2', 50_000_000);

  await pressControl('Import CSV', 'menuitem');

  expect(screen.getByText(/This is too much data/)).toBeVisible();
});

test('Export CSV shares the rows', async () => {
  const { fileSharer } = await openTableMenu();

  await pressControl('Export CSV', 'menuitem');

  expect(fileSharer.sharedFiles).toEqual([
    { fileName: 'Table.csv', mimeType: 'text/csv', encoding: 'utf8', data: '\uFEFFx,y\r\n7,8\r\n' },
  ]);
});
