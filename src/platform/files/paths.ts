const FILE_SCHEME = 'file://';
/** On iOS /var is a link to /private/var, and libraries give either form. */
const PRIVATE_PREFIX = /^\/private(?=\/)/;

export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** The file library takes paths. Any other kind of URI is left as it is. */
export function toPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}

export function folderOf(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function partsOf(path: string): string[] {
  return path.replace(PRIVATE_PREFIX, '').split('/').filter(Boolean);
}

export function isInside(folder: string, path: string): boolean {
  const folderParts = partsOf(folder);
  const pathParts = partsOf(path);
  return (
    pathParts.length > folderParts.length &&
    !pathParts.includes('..') &&
    folderParts.every((part, index) => part === pathParts[index])
  );
}
