import { File, Paths } from 'expo-file-system';

/** Writes a file to the cache directory, which the system empties when it needs the space. */
export async function writeCacheFile(name: string, content: string | Uint8Array): Promise<File> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(content);
  return file;
}
