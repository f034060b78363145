import { resolve, sep } from 'node:path';

export function assertInsideDirectory(directory: string, path: string): void {
  if (!resolve(path).startsWith(resolve(directory) + sep)) {
    throw new Error(`Path is outside the permitted directory: path=${path}`);
  }
}
