import {moveFile} from '@dr.pogodin/react-native-fs';
import {Linking} from 'react-native';

import {incomingFiles} from '../../lib/platform/incoming-files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  TemporaryDirectoryPath: '/temporary',
  moveFile: jest.fn(),
  stat: async () => ({size: 12}),
}));

function launchWith(url) {
  Linking.getInitialURL.mockResolvedValue(url);
  return new Promise((resolve) => {
    incomingFiles.subscribe(resolve);
  });
}

it('reads the name and size that Android appends to a content URI', async () => {
  expect(
    await launchWith('content://downloads/7#2048%2FCaf%C3%A9%20%231.psd'),
  ).toEqual({
    uri: 'content://downloads/7',
    name: 'Café #1.psd',
    byteSize: 2048,
  });
});

it('takes a file out of the iOS inbox', async () => {
  const file = await launchWith('file:///data/Documents/Inbox/My%20logo.svg');

  expect(file).toMatchObject({name: 'My logo.svg', byteSize: 12});
  expect(moveFile).toHaveBeenCalledWith(
    '/data/Documents/Inbox/My logo.svg',
    file.uri.slice('file://'.length),
  );
});
