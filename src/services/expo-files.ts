import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import type { FileDirectory, Files, FileType, TextChunks } from './files';

const SHARING_OPTIONS: Record<FileType, SharingOptions> = {
  csv: { UTI: 'public.comma-separated-values-text' },
  json: { UTI: 'public.json' },
};

const TEMPORARY_DIRECTORY_NAME = 'Outgoing';
/** Where expo-document-picker copies each picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Writes `chunks` to a temporary file, which exists only until `consumeFile` settles. */
async function withTemporaryFile(
  name: string,
  chunks: TextChunks,
  consumeFile: (file: File) => Promise<void>,
): Promise<void> {
  const file = new File(Paths.cache, TEMPORARY_DIRECTORY_NAME, name);
  try {
    file.create({ intermediates: true, overwrite: true });
    for await (const chunk of chunks) file.write(chunk, { append: true });
    // Moving a `File` changes its `uri`, so the consumer gets a separate instance.
    await consumeFile(new File(file.uri));
  } finally {
    deleteIfPresent(file);
  }
}

function createFileDirectory(directory: Directory): FileDirectory {
  return {
    async listFiles() {
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => ({ name: file.name, byteCount: file.size }))
        .sort((left, right) => (left.name < right.name ? -1 : 1));
    },
    readBytes: async (name) => new File(directory, name).bytes(),
    async writeFile(name, chunks) {
      directory.create({ intermediates: true, idempotent: true });
      await withTemporaryFile(name, chunks, (file) =>
        file.move(new File(directory, name), { overwrite: true }),
      );
    },
    deleteFile: async (name) => deleteIfPresent(new File(directory, name)),
  };
}

export function createExpoFiles(): Files {
  return {
    async pickFile() {
      const { assets } = await getDocumentAsync();
      const asset = assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return {
        name: asset.name,
        byteCount: file.size,
        readBytes: () => file.bytes(),
      };
    },
    shareFile: ({ name, type, chunks }) =>
      withTemporaryFile(name, chunks, (file) =>
        shareAsync(file.uri, SHARING_OPTIONS[type]),
      ),
    async clearTemporaryFiles() {
      deleteIfPresent(new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME));
      deleteIfPresent(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
    },
    backups: createFileDirectory(new Directory(Paths.document, 'Backups')),
  };
}
