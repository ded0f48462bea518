import { useRef, useState } from 'react';
import type { ProgressListener } from '../../lib/sliced-task';
import { describeWriteFailure } from '../../queries/write-failure';
import type { ShareRequest } from '../../services/files';
import { useServices } from '../../stores/services-context';
import { useShowToast } from '../../stores/toast-store';

type FileShare = {
  /** 0 to 1 while the file is being written or shared, otherwise null. */
  progress: number | null;
  /** Ignored while an earlier call is pending. A failure shows a toast. */
  shareFile(): Promise<void>;
};

/** Whole percentages, so that a long job renders at most 100 times. */
export function roundProgress(progress: number): number {
  return Math.round(progress * 100) / 100;
}

/** `buildRequest` resolves with null when there is nothing to share. */
export function useFileShare(
  buildRequest: (onProgress: ProgressListener) => Promise<ShareRequest | null>,
  failureSummary: string,
): FileShare {
  const { files } = useServices();
  const showToast = useShowToast();
  const [progress, setProgress] = useState<number | null>(null);
  const isPendingRef = useRef(false);

  async function shareFile(): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      const request = await buildRequest((value) =>
        setProgress(roundProgress(value)),
      );
      if (request) {
        setProgress(0);
        await files.shareFile(request);
      }
    } catch (error) {
      const message = describeWriteFailure(error, failureSummary);
      showToast({ message, tone: 'error' });
    }
    setProgress(null);
    isPendingRef.current = false;
  }

  return { progress, shareFile };
}
