export { buildPage as default } from '../../../dev/server/built-page';
