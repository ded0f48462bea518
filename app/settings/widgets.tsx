export { WidgetGuideScreen as default } from '../../src/features/widgets/widget-guide-screen';
