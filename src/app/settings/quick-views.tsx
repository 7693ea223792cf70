export { QuickViewsScreen as default } from '../../screens/Settings/QuickViewsScreen';
