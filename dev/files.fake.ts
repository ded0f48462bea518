import type {
  FileDirectory,
  Files,
  FileType,
  TextChunks,
} from '../src/services/files';

export type SharedFile = { name: string; type: FileType; text: string };

export type FakeFiles = Files & {
  /** Every shared file, oldest first. */
  sharedFiles: SharedFile[];
  /** The text of each file in `backups`, by name. */
  backupTexts: Map<string, string>;
  /** How many times the bytes of a picked file were read. */
  pickedReadCount: number;
  /** While set, sharing a file and writing a backup reject with it. */
  writeError: Error | null;
  /** Sets the result of the next `pickFile`, which is otherwise cancelled. `byteCount` defaults to the content's. */
  queuePickedFile(file: {
    name: string;
    content: string | Uint8Array;
    byteCount?: number;
  }): void;
};

export async function joinChunks(chunks: TextChunks): Promise<string> {
  let text = '';
  for await (const chunk of chunks) text += chunk;
  return text;
}

function toBytes(content: string | Uint8Array): Uint8Array {
  return typeof content === 'string'
    ? new TextEncoder().encode(content)
    : content;
}

export function createFakeFiles(): FakeFiles {
  const pickQueue: Parameters<FakeFiles['queuePickedFile']>[0][] = [];
  const backupTexts = new Map<string, string>();

  const backups: FileDirectory = {
    listFiles: async () =>
      [...backupTexts]
        .map(([name, text]) => ({ name, byteCount: toBytes(text).length }))
        .sort((left, right) => (left.name < right.name ? -1 : 1)),
    async readBytes(name) {
      const text = backupTexts.get(name);
      if (text === undefined) throw new Error(`File "${name}" does not exist`);
      return toBytes(text);
    },
    async writeFile(name, chunks) {
      if (files.writeError) throw files.writeError;
      backupTexts.set(name, await joinChunks(chunks));
    },
    async deleteFile(name) {
      backupTexts.delete(name);
    },
  };

  const files: FakeFiles = {
    sharedFiles: [],
    backupTexts,
    pickedReadCount: 0,
    writeError: null,
    queuePickedFile(file) {
      pickQueue.push(file);
    },

    async pickFile() {
      const file = pickQueue.shift();
      if (!file) return null;
      const bytes = toBytes(file.content);
      return {
        name: file.name,
        byteCount: file.byteCount ?? bytes.length,
        async readBytes() {
          files.pickedReadCount += 1;
          return bytes;
        },
      };
    },
    async shareFile({ name, type, chunks }) {
      if (files.writeError) throw files.writeError;
      files.sharedFiles.push({ name, type, text: await joinChunks(chunks) });
    },
    async clearTemporaryFiles() {},
    backups,
  };
  return files;
}
