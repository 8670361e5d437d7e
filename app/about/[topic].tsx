export { AboutPage as default } from '../../src/components/settings/AboutPage';
