export { MasterDataPage } from './MasterDataPage';
