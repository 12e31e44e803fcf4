/** The part of @dr.pogodin/react-native-fs that the adapters use, kept in memory. */

export const files = new Map<string, Buffer>();

export const CachesDirectoryPath = '/app/cache';
export const TemporaryDirectoryPath = '/app/tmp/';

export function contentOf(path: string): Buffer {
  const content = files.get(path);
  if (!content) {
    throw new Error(`No such file: ${path}`);
  }
  return content;
}

/** A folder here is only the start of its files' paths. */
export function mkdir(): Promise<void> {
  return Promise.resolve();
}

export async function stat(path: string): Promise<{size: number}> {
  return {size: contentOf(path).length};
}

export async function readFile(
  path: string,
  encoding: BufferEncoding,
): Promise<string> {
  return contentOf(path).toString(encoding);
}

export async function writeFile(
  path: string,
  text: string,
  encoding: BufferEncoding,
): Promise<void> {
  files.set(path, Buffer.from(text, encoding));
}

export async function appendFile(
  path: string,
  text: string,
  encoding: BufferEncoding,
): Promise<void> {
  files.set(
    path,
    Buffer.concat([contentOf(path), Buffer.from(text, encoding)]),
  );
}

export async function unlink(path: string): Promise<void> {
  for (const file of files.keys()) {
    if (file === path || file.startsWith(`${path}/`)) {
      files.delete(file);
    }
  }
}
