export { WidgetScreen as default } from '../../screens/Settings/WidgetScreen';
