export { AboutScreen as default } from '../../screens/Settings/AboutScreen';
