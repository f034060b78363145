import { once } from 'es-toolkit';
import { Linking, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { runWithFreeStorage } from '../services/storage/freeStorage';
import type {
  DeviceInfo,
  EventSource,
  FileSystem,
  IncomingFile,
  Logger,
  PickedDocument,
} from '../types/platform';
import { createId } from '../utils/ids';
import { copyToCache } from './documentPicker';
import { createEventQueue } from './eventQueue';

/** iOS passes a file URL. `MainActivity` appends the name to a content URI as its fragment. */
function parseFileUrl(url: string): { uri: string; name: string } {
  const [uri, fragment = ''] = url.split('#');
  const encodedName = Platform.OS === 'ios' ? uri.slice(uri.lastIndexOf('/') + 1) : fragment;
  return { uri, name: decodeURIComponent(encodedName) };
}

/** iOS copies incoming and picked files into these directories, and iCloud backs up the first. */
async function deleteInboxes(fileSystem: FileSystem): Promise<void> {
  const { DocumentDir } = BlobUtil.fs.dirs;
  const temporaryDirectory = DocumentDir.replace(/[^/]+$/, 'tmp');
  await fileSystem.deletePath(`${DocumentDir}/Inbox`);
  for (const name of await BlobUtil.fs.ls(temporaryDirectory)) {
    if (name.endsWith('-Inbox')) {
      await fileSystem.deletePath(`${temporaryDirectory}/${name}`);
    }
  }
}

/** Must run at the entry point, so that no file is missed while the app starts. */
export function createIncomingFiles(
  fileSystem: FileSystem,
  deviceInfo: DeviceInfo,
  logger: Logger,
): EventSource<IncomingFile> {
  const queue = createEventQueue<IncomingFile>();
  const copies: Promise<PickedDocument>[] = [];

  async function copyFile(url: string): Promise<PickedDocument> {
    const { uri, name } = parseFileUrl(url);
    const path = await runWithFreeStorage(deviceInfo, 0, () => copyToCache(uri, createId()));
    return { path, name, sizeBytes: await fileSystem.getFileSize(path) };
  }

  // The copy waits for the listener, because the launch deletes temporary files before that.
  function handleUrl(url: string | null): void {
    if (url && /^(content|file):/.test(url)) {
      queue.emit({
        copyToCache() {
          copies.push(copyFile(url));
          return copies[copies.length - 1];
        },
      });
    }
  }

  const handleLaunch = once(async () => {
    handleUrl(await Linking.getInitialURL());
    if (Platform.OS === 'ios') {
      await Promise.allSettled(copies);
      await deleteInboxes(fileSystem);
    }
  });

  Linking.addEventListener('url', ({ url }) => handleUrl(url));
  return {
    subscribe(listener) {
      const unsubscribe = queue.subscribe(listener);
      handleLaunch().catch(error => logger.logError('incomingFiles', error));
      return unsubscribe;
    },
  };
}
