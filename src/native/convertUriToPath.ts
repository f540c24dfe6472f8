/** The file and print libraries take paths, and do not percent-decode a URI. */
export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}
