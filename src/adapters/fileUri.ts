const FILE_SCHEME = 'file://';

export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(FILE_SCHEME, ''));
}
