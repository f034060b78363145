import BlobUtil from 'react-native-blob-util';
import { fileSystem } from './fileSystem';

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { DocumentDir: '/files', CacheDir: '/cache' },
    cp: jest.fn(),
    exists: jest.fn(),
    isDir: jest.fn(),
    lstat: jest.fn(),
    mkdir: jest.fn(),
    mv: jest.fn(),
    readFile: jest.fn(),
    slice: jest.fn(),
    unlink: jest.fn(),
  },
}));

const { fs } = BlobUtil;

beforeEach(() => jest.resetAllMocks());

describe('listDirectory', () => {
  it('converts sizes from strings to numbers', async () => {
    fs.lstat.mockResolvedValue([{ filename: 'a.jpg', size: '120' }]);

    expect(await fileSystem.listDirectory('/files')).toEqual([{ name: 'a.jpg', sizeBytes: 120 }]);
  });

  it('omits a file that was deleted during the listing', async () => {
    fs.lstat.mockResolvedValue([null]);

    expect(await fileSystem.listDirectory('/files')).toEqual([]);
  });
});

describe('createDirectory', () => {
  it('resolves if the directory exists', async () => {
    fs.mkdir.mockRejectedValue(new Error('already exists'));
    fs.isDir.mockResolvedValue(true);

    await expect(fileSystem.createDirectory('/files/photos')).resolves.toBeUndefined();
  });

  it('rejects if the directory cannot be created', async () => {
    fs.mkdir.mockRejectedValue(new Error('mkdir failed'));
    fs.isDir.mockResolvedValue(false);

    await expect(fileSystem.createDirectory('/files/photos')).rejects.toThrow('mkdir failed');
  });
});

describe('deletePath', () => {
  beforeEach(() => fs.unlink.mockRejectedValue(new Error('Failed to delete')));

  it('resolves if the path does not exist', async () => {
    fs.exists.mockResolvedValue(false);

    await expect(fileSystem.deletePath('/files/a.jpg')).resolves.toBeUndefined();
  });

  it('rejects if the path still exists', async () => {
    fs.exists.mockResolvedValue(true);

    await expect(fileSystem.deletePath('/files/a.jpg')).rejects.toThrow('Failed to delete');
  });
});

describe('copyFile', () => {
  it('renames a complete copy to the target', async () => {
    await fileSystem.copyFile('/cache/a.jpg', '/files/a.jpg');

    const [, copyPath] = fs.cp.mock.lastCall;
    expect(fs.mv).toHaveBeenCalledWith(copyPath, '/files/a.jpg');
  });

  it('deletes the partial file when the disk is full', async () => {
    fs.cp.mockRejectedValue(new Error('ENOSPC'));

    await expect(fileSystem.copyFile('/cache/a.jpg', '/files/a.jpg')).rejects.toThrow('ENOSPC');

    const [, copyPath] = fs.cp.mock.lastCall;
    expect(fs.unlink).toHaveBeenCalledWith(copyPath);
  });
});

describe('readFile', () => {
  it('returns an empty string for an empty file', async () => {
    fs.readFile.mockResolvedValue('');

    expect(await fileSystem.readFile('/cache/data.json', 'utf8')).toBe('');
  });

  it('rejects when iOS returns no string for invalid UTF-8', async () => {
    fs.readFile.mockResolvedValue(undefined);

    await expect(fileSystem.readFile('/cache/data.json', 'utf8')).rejects.toThrow('encoding=utf8');
  });
});

describe('readFileHeader', () => {
  beforeEach(() => fs.readFile.mockResolvedValue([-1, -40, 37]));

  it('returns unsigned bytes', async () => {
    expect(await fileSystem.readFileHeader('/files/a.jpg', 3)).toEqual([0xff, 0xd8, 0x25]);
  });

  it('deletes its temporary slice', async () => {
    await fileSystem.readFileHeader('/files/a.jpg', 3);

    const [, slicePath] = fs.slice.mock.lastCall;
    expect(fs.unlink).toHaveBeenCalledWith(slicePath);
  });
});
