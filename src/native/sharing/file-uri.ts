/** Converts between paths and the percent-encoded URIs that system sheets use. */

const FILE_SCHEME = 'file://';

export function encodeFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Returns a content URI unchanged, since react-native-fs reads it as it is. */
export function decodeFileUri(uri: string): string {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
