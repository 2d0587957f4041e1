import {getFileName, type ShareSheet} from '../../../src/platform';
import {opfsFileSystem} from '../storage/opfsFileSystem';

let sharedFileUrl = '';

/** Sharing a file downloads it. */
export const downloadShareSheet: ShareSheet = {
  async shareFile({path, mimeType}) {
    // The caller may delete the file before the download starts, so a copy stays in memory until the next share.
    const response = await fetch(await opfsFileSystem.getDisplayUri(path));
    const copy = new Blob([await response.arrayBuffer()], {type: mimeType});
    URL.revokeObjectURL(sharedFileUrl);
    sharedFileUrl = URL.createObjectURL(copy);
    const link = document.createElement('a');
    link.href = sharedFileUrl;
    link.download = getFileName(path);
    link.click();
  },
};
