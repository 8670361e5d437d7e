export { LedgerPage as default } from '../../src/components/wagers/LedgerPage';
