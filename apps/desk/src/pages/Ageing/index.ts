export { AgeingPage } from './AgeingPage';
