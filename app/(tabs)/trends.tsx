export { TrendsPage as default } from '../../src/components/trends/TrendsPage';
