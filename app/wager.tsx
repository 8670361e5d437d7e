export { WagerSheet as default } from '../src/components/wagerForm/WagerSheet';
