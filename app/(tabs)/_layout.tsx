export { TabsLayout as default } from '../../src/features/app-shell/tabs-layout';
