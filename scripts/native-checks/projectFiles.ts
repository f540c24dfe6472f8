import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {XMLValidator} from 'fast-xml-parser';

/** Returns the paths that match `pattern` at any depth under `directory`. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .map(relativePath => path.join(directory, relativePath))
    .filter(filePath => pattern.test(filePath));
}

/** Returns the file's text, or throws if it is not well-formed XML. */
export function readXml(filePath: string): string {
  const text = readFileSync(filePath, 'utf8');
  const result = XMLValidator.validate(text);
  if (result !== true) {
    throw new Error(`${filePath}:${result.err.line}: ${result.err.msg}`);
  }
  return text;
}

export function assertEmpty(items: string[], description: string): void {
  if (items.length > 0) {
    throw new Error(`${description}: ${items.join(', ')}`);
  }
}
