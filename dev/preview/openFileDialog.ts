/** Resolves to undefined when the user cancels. An empty `acceptedTypes` allows any file. */
export function openFileDialog(acceptedTypes = ''): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = acceptedTypes;
    input.oncancel = () => resolve(undefined);
    input.onchange = () => resolve(input.files?.[0]);
    input.click();
  });
}
