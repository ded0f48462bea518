export { TimelineScreen as default } from '../../src/features/timeline/timeline-screen';
