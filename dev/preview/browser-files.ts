import { getDocumentAsync } from 'expo-document-picker';
import type { FileDirectory, Files } from '../../src/services/files';
import { joinChunks } from '../files.fake';

async function readBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

/** A directory in the browser's origin private file system. */
function createBrowserDirectory(directoryName: string): FileDirectory {
  async function openDirectory(): Promise<FileSystemDirectoryHandle> {
    const root = await navigator.storage.getDirectory();
    return root.getDirectoryHandle(directoryName, { create: true });
  }

  async function openFile(name: string): Promise<File> {
    const directory = await openDirectory();
    return (await directory.getFileHandle(name)).getFile();
  }

  return {
    async listFiles() {
      const names = await Array.fromAsync((await openDirectory()).keys());
      const files = await Promise.all(names.sort().map(openFile));
      return files.map(({ name, size }) => ({ name, byteCount: size }));
    },
    readBytes: async (name) => readBlobBytes(await openFile(name)),
    async writeFile(name, chunks) {
      const text = await joinChunks(chunks);
      const directory = await openDirectory();
      const handle = await directory.getFileHandle(name, { create: true });
      const stream = await handle.createWritable();
      await stream.write(text);
      await stream.close();
    },
    deleteFile: async (name) => (await openDirectory()).removeEntry(name),
  };
}

/** Picks through the browser's file input, and shares by downloading. */
export function createBrowserFiles(namespace: string): Files {
  return {
    async pickFile() {
      const { assets } = await getDocumentAsync({ base64: false });
      const file = assets?.[0]?.file;
      if (!file) return null;
      return {
        name: file.name,
        byteCount: file.size,
        readBytes: () => readBlobBytes(file),
      };
    },
    async shareFile({ name, chunks }) {
      const link = document.createElement('a');
      link.download = name;
      link.href = URL.createObjectURL(new Blob([await joinChunks(chunks)]));
      link.click();
      URL.revokeObjectURL(link.href);
    },
    async clearTemporaryFiles() {},
    backups: createBrowserDirectory(`${namespace}-backups`),
  };
}
