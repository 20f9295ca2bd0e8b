export { HomeRedirect as default } from '../src/components/shell/HomeRedirect';
