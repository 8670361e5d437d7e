export { TodayPage as default } from '../../src/components/slate/TodayPage';
