export { PreferencesPage as default } from '../../src/components/settings/PreferencesPage';
