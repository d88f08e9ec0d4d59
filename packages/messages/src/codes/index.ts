import { accessCodes } from './access';
import { billingCodes } from './billing';
import { collectionCodes } from './collections';
import { customerCodes } from './customers';
import { exportCodes } from './export';
import { fieldCodes } from './fields';
import { fileCodes } from './files';
import { formatCodes } from './formats';
import { importCodes } from './imports';
import { orderCodes } from './orders';
import { paymentCodes } from './payments';
import { requestCodes } from './requests';
import { syncCodes } from './sync';
import { visitCodes } from './visits';

/** Codes are stored and sent, so a released one keeps its name and its values' names. */
export const CODES = {
  ...accessCodes,
  ...billingCodes,
  ...collectionCodes,
  ...customerCodes,
  ...exportCodes,
  ...fieldCodes,
  ...fileCodes,
  ...formatCodes,
  ...importCodes,
  ...orderCodes,
  ...paymentCodes,
  ...requestCodes,
  ...syncCodes,
  ...visitCodes,
};
