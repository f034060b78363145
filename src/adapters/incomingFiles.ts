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

/** iOS passes a file URL. `MainActivity` appends `#<UUID>/<file name>` to a content URI. */
function parseFileUrl(url: string): { uri: string; name: string } {
  const [uri] = url.split('#');
  return { uri, name: decodeURIComponent(url.slice(url.lastIndexOf('/') + 1)) };
}

/** iOS copies incoming and picked files into these directories, and iCloud backs up the first. */
async function emptyInboxes(fileSystem: FileSystem): Promise<void> {
  const { DocumentDir } = BlobUtil.fs.dirs;
  const temporaryDirectory = DocumentDir.replace(/[^/]+$/, 'tmp');
  const pickerInboxes = (await BlobUtil.fs.ls(temporaryDirectory))
    .filter(name => name.endsWith('-Inbox'))
    .map(name => `${temporaryDirectory}/${name}`);
  // The directories themselves belong to the system.
  for (const directory of [`${DocumentDir}/Inbox`, ...pickerInboxes]) {
    const names = (await fileSystem.exists(directory)) ? await BlobUtil.fs.ls(directory) : [];
    for (const name of names) {
      await fileSystem.deletePath(`${directory}/${name}`);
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
  const handledUrls = new Set<string>();

  async function copyFile(url: string): Promise<PickedDocument> {
    const { uri, name } = parseFileUrl(url);
    const path = await runWithFreeStorage(deviceInfo, 0, () => copyToCache(uri, createId()));
    return { path, name, sizeBytes: await fileSystem.getFileSize(path) };
  }

  // The copy waits for the listener, because the launch deletes temporary files before that.
  function handleUrl(url: string): void {
    if (/^(content|file):/.test(url)) {
      handledUrls.add(url);
      queue.emit({
        copyToCache() {
          copies.push(copyFile(url));
          return copies[copies.length - 1];
        },
      });
    }
  }

  // Runs for each subscription, because Android can start a new activity in the running JavaScript
  // context and emits no event for its URL. The initial URL can also be one that an event reported.
  async function handleLaunch(): Promise<void> {
    const url = await Linking.getInitialURL();
    if (url && !handledUrls.has(url)) {
      handleUrl(url);
    }
    if (Platform.OS === 'ios') {
      await Promise.allSettled(copies);
      await emptyInboxes(fileSystem);
    }
  }

  Linking.addEventListener('url', ({ url }) => handleUrl(url));
  return {
    subscribe(listener) {
      const unsubscribe = queue.subscribe(listener);
      handleLaunch().catch(error => logger.logError('incomingFiles', error));
      return unsubscribe;
    },
  };
}
