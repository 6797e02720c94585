import type { FileSystem } from '../device/file-system';

/** Removes everything directly inside `directory` except `referencedPaths`. */
export async function removeOrphanFiles(
  fileSystem: FileSystem,
  directory: string,
  referencedPaths: Iterable<string>,
): Promise<void> {
  const retainedPaths = new Set(referencedPaths);
  for (const entry of await fileSystem.listDirectory(directory)) {
    const path = `${directory}/${entry.name}`;
    if (!retainedPaths.has(path)) {
      await fileSystem.removePath(path);
    }
  }
}
