export { LanguageScreen as default } from '../../screens/Settings/LanguageScreen';
