import { useEffect } from 'react';
import { useServices } from '../../stores/services-context';

export function useTemporaryFileCleanup(): void {
  const { files } = useServices();
  useEffect(() => {
    // A failure needs no report: the next launch tries again, and iOS also purges the cache directory.
    files.clearTemporaryFiles().catch(() => {});
  }, [files]);
}
