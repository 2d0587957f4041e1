import {getFileName, type ShareSheet} from '../../../src/platform';
import {opfsFileSystem} from '../storage/opfsFileSystem';

/** Sharing a file downloads it. */
export const downloadShareSheet: ShareSheet = {
  async shareFile({path}) {
    const link = document.createElement('a');
    link.href = await opfsFileSystem.getDisplayUri(path);
    link.download = getFileName(path);
    link.click();
  },
};
