export { UnknownLinkPage as default } from '../src/components/shell/NotFoundPage';
