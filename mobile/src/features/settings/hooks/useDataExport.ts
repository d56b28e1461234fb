import { ERROR_STATUS_BY_CODE } from '@sameroll/contracts/errors';
import { useMutation } from '@tanstack/react-query';
import moment from 'moment';

import { RequestError } from '../../../api/RequestError';
import { useAccount } from '../../../context/AccountContext';
import { useDevice } from '../../../context/DeviceContext';

/** Downloads the account's ZIP archive and opens the share sheet with it. */
export function useDataExport() {
  const { apiUrl, authorizationHeaders: headers, storage } = useAccount();
  const { fileStore, shareSheet } = useDevice();

  async function downloadArchive(path: string): Promise<void> {
    const { statusCode } = await fileStore
      .downloadFile({ url: `${apiUrl}/account/export`, headers, path })
      .catch((error: unknown) => {
        throw new RequestError('network_unavailable', String(error));
      });
    if (statusCode !== 200) {
      throw new RequestError(
        statusCode === ERROR_STATUS_BY_CODE.rate_limited
          ? 'rate_limited'
          : 'internal_error',
        `GET /account/export failed with status ${statusCode}`,
      );
    }
  }

  return useMutation({
    // Two downloads would write to the same file.
    scope: { id: 'dataExport' },
    async mutationFn() {
      const directory = `${storage.cacheDirectory}/dataExport`;
      const path = `${directory}/sameroll-${moment().format('YYYY-MM-DD')}.zip`;
      // The receiving app reads the file after the share sheet closes, so it stays until the next export.
      await fileStore.deletePath(directory);
      await fileStore.createDirectory(directory);
      await downloadArchive(path);
      await shareSheet.shareFile(path, 'application/zip');
    },
  });
}
