import {
  TemporaryDirectoryPath,
  moveFile,
  stat,
} from '@dr.pogodin/react-native-fs';
import {Linking} from 'react-native';

import {createId} from '../runtime';

/** MainActivity appends `#<size>/<name>`, which a content URI does not reveal by itself. */
function describeContentUri(url) {
  const [uri, fragment = ''] = url.split('#');
  const [byteSize, name] = decodeURIComponent(fragment).split('/');
  return {uri, name: name || 'Untitled', byteSize: Number(byteSize) || 0};
}

/** iOS copies the file to the app's inbox and leaves it there, so it goes where iOS cleans up. */
async function takeInboxFile(url) {
  const inboxPath = decodeURIComponent(url.slice('file://'.length));
  const path = `${TemporaryDirectoryPath}/${createId()}`;
  await moveFile(inboxPath, path);
  return {
    uri: `file://${path}`,
    name: inboxPath.split('/').pop(),
    byteSize: Number((await stat(path)).size),
  };
}

export const incomingFiles = {
  /** Calls `listener(file)` with each file that another app opens in Deckle. Returns a function that unsubscribes. */
  subscribe(listener) {
    async function handleUrl(url) {
      if (url?.startsWith('content://')) listener(describeContentUri(url));
      else if (/^file:\/\/.*Inbox\//.test(url))
        listener(await takeInboxFile(url));
    }
    Linking.getInitialURL().then(handleUrl).catch(console.error);
    const subscription = Linking.addEventListener('url', ({url}) =>
      handleUrl(url).catch(console.error),
    );
    return () => subscription.remove();
  },
};
