export { ImportPage as default } from '../src/components/wagerImport/ImportPage';
