import type { Procedures } from '../server/procedures';

async function postToServer<Result>(route: string, body: BodyInit): Promise<Result> {
  const response = await fetch(`/device/${route}`, { method: 'POST', body });
  if (!response.ok) {
    throw new Error(await response.text());
  }
  return response.json();
}

/** Returns a function that runs the procedure `name` on the dev server. */
export function bindProcedure<Name extends keyof Procedures>(name: Name): Procedures[Name] {
  return ((...args: unknown[]) => postToServer(name, JSON.stringify(args))) as Procedures[Name];
}

/** Returns the path of the temporary copy on the dev server. */
export function uploadFile(file: File): Promise<string> {
  return postToServer('upload', file);
}

export function getFileUri(path: string): string {
  return `/device/file?path=${encodeURIComponent(path)}`;
}
