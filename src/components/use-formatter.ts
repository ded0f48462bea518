import { createFormatter, type Formatter } from '../lib/formatting';
import { useLocale } from '../stores/device-store';

export function useFormatter(): Formatter {
  return createFormatter(useLocale());
}
