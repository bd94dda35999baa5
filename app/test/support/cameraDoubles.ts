import * as disk from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createElement } from 'react';

const plainPath = (path: string) => path.replace(/^file:\/\//, '');

/** react-native-fs on the real disk. Like the library, it rejects for a path that is not there. */
export const filesDouble = {
  DocumentDirectoryPath: join(tmpdir(), 'sensor-alert-no-photos'),
  exists: async path => disk.existsSync(path),
  mkdir: async path => {
    disk.mkdirSync(path, { recursive: true });
  },
  readDir: async path =>
    disk.readdirSync(path).map(name => ({ name, path: join(path, name) })),
  moveFile: async (from, to) => disk.renameSync(plainPath(from), to),
  unlink: async path => disk.rmSync(path, { recursive: true }),
};

export const pickerDouble = {
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
};

export const visionDouble = {
  useCameraDevice: jest.fn(),
  useCodeScanner: scanner => scanner,
  Camera: props => createElement('Camera', { testID: 'camera', ...props }),
};
