export { PaywallPage as default } from '../src/components/paywall/PaywallPage';
