export { redirectSystemPath } from '../src/features/widgets/redirect-system-path';
