import type { ReadDirResItemT } from '@dr.pogodin/react-native-fs';

import type { FileEntry } from '../../storage';

export function mapFileEntries(items: ReadDirResItemT[]): FileEntry[] {
  return items
    .filter(item => item.isFile())
    .map(item => ({
      name: item.name,
      byteCount: item.size,
      modifiedAt: item.mtime?.getTime() ?? 0,
    }));
}
