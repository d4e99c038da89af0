import { Directory, File, Paths } from 'expo-file-system';

function getOutputDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Writes a file for another app to read. The system empties the cache when it needs the space. */
export async function writeCacheFile(name: string, content: string | Uint8Array): Promise<File> {
  const file = new File(getOutputDirectory(), name);
  file.create({ overwrite: true, intermediates: true });
  await file.write(content);
  return file;
}

export async function deleteCacheFiles(): Promise<void> {
  const outputDirectory = getOutputDirectory();
  if (outputDirectory.exists) outputDirectory.delete();
}
