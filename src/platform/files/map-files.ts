import { Directory, File, FileMode, Paths, type FileHandle } from "expo-file-system";
import { getFreeDiskStorageAsync } from "expo-file-system/legacy";
import { letScreenDraw } from "../engine/let-screen-draw";
import { excludeFromBackup } from "../voice/drive-support";
import { PACKAGE_FILE_NAME, type MapFiles } from "./map-files-api";

// Built at each use: iOS moves the documents folder when the app is updated.
const mapsFolder = (): Directory => new Directory(Paths.document, "maps");
export const packageFolder = (folder: string): Directory => new Directory(mapsFolder(), folder);
const packageFile = (folder: string): File => new File(packageFolder(folder), PACKAGE_FILE_NAME);

async function atOffset<Result>(
  file: File,
  mode: FileMode,
  offset: number,
  access: (handle: FileHandle) => Result,
): Promise<Result> {
  // File handles and the hash that comes with each chunk both block the JS thread.
  await letScreenDraw();
  const handle = file.open(mode);
  try {
    handle.offset = offset;
    return access(handle);
  } finally {
    handle.close();
  }
}

export const mapFiles: MapFiles = {
  freeBytes: getFreeDiskStorageAsync,

  async folders() {
    const maps = mapsFolder();
    return maps.exists ? maps.list().map((entry) => entry.name) : [];
  },

  async remove(folder) {
    const directory = packageFolder(folder);
    if (directory.exists) directory.delete();
  },

  async sizeBytes(folder) {
    const file = packageFile(folder);
    return file.exists ? file.size : 0;
  },

  read: (folder, offset, length) =>
    atOffset(packageFile(folder), FileMode.ReadOnly, offset, (handle) => handle.readBytes(length)),

  async write(folder, offset, bytes) {
    const file = packageFile(folder);
    if (!file.exists) {
      file.create({ intermediates: true });
      excludeFromBackup(mapsFolder().uri);
    }
    await atOffset(file, FileMode.ReadWrite, offset, (handle) => handle.writeBytes(bytes));
  },
};
