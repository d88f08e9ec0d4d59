export { CoverPage } from './CoverPage';
