import pLimit from 'p-limit';
import { useState } from 'react';
import { pickFolderUri } from './folders';
import { pickFolder } from './pickFolder';
import { pickBookFiles, pickFontFile, pickPicture } from './pickers';

function makePickers() {
  const picking = pLimit(1);
  const alone =
    <Picked>(pick: () => Promise<Picked | null>) =>
    async (): Promise<Picked | null> =>
      picking.activeCount + picking.pendingCount > 0 ? null : picking(pick);
  return {
    bookFiles: alone(pickBookFiles),
    folder: alone(pickFolder),
    folderUri: alone(pickFolderUri),
    fontFile: alone(pickFontFile),
    picture: alone(pickPicture),
  };
}

/**
 * The system's pickers. Each gives null when the reader cancels, and also while another is open: the system would
 * reject the second pick of a double tap, or stack it on the first.
 */
export function usePickers(): ReturnType<typeof makePickers> {
  return useState(makePickers)[0];
}
