import { exportFileName } from '@mitaine/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useDevice } from '../contexts/DeviceContext';
import { useServices } from '../contexts/ServicesContext';
import { fetchMe } from '../services/api/accounts';
import { bearer } from '../services/api/client';
import { Failure, failureCode } from '../services/api/failure';
import { EXPORT_PATH } from '../services/api/privacy';

const MEGABYTE = 1e6;
const TOO_MANY_REQUESTS = 429;

/** Streams the export to the phone's disk, then opens the share sheet. Leaving the screen gives it up. */
export function useExport() {
  const { files, sharing } = useDevice();
  const { http, token, clock } = useServices();
  const [megabytes, setMegabytes] = useState(0);
  const underWay = useRef<AbortController>(null);
  useEffect(() => () => underWay.current?.abort(), []);

  async function fetchFile() {
    const { signal } = (underWay.current = new AbortController());
    setMegabytes(0);
    // The download does not go through `http`, which alone notices a lost connection or sign-in.
    await fetchMe(http);
    const outcome = await files
      .downloadToShare({
        url: http.getUri({ url: EXPORT_PATH }),
        headers: bearer(token() ?? ''),
        name: exportFileName(new Date(clock.now())),
        signal,
        onProgress: bytes => setMegabytes(Math.floor(bytes / MEGABYTE)),
      })
      .catch(() => undefined);
    if (outcome && 'uri' in outcome) return outcome;
    throw new Failure(
      outcome?.status === TOO_MANY_REQUESTS ? 'rate_limited' : 'server_error',
    );
  }

  const share = useMutation({ mutationFn: sharing.file });
  const download = useMutation({ mutationFn: fetchFile });
  // The system may have emptied its cache since.
  const file = share.isError ? undefined : download.data;
  const error = download.error ?? share.error;
  return {
    megabytes,
    isPreparing: download.isPending,
    isReady: !!file,
    failure: error ? failureCode(error) : undefined,
    start() {
      share.reset();
      if (file) share.mutate(file);
      else
        download.mutate(undefined, { onSuccess: ready => share.mutate(ready) });
    },
  };
}
