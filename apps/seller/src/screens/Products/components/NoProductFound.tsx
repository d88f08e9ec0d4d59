import { EmptyState } from '../../../components';

export const NoProductFound = () => (
  <EmptyState icon="magnify" title="No product found" text="Try fewer letters, the product code or its barcode." />
);
