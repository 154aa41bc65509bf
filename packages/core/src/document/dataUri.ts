export function getDataUriBase64(dataUri: string): string {
  return dataUri.slice(dataUri.indexOf(',') + 1);
}

export function toPngDataUri(base64: string): string {
  return `data:image/png;base64,${base64}`;
}
