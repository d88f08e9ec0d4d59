import type { AccessTables } from './access';
import type { BatchTables } from './batches';
import type { CompanyTables } from './companies';
import type { CustomerEditTables } from './customerEdits';
import type { HandoverTables } from './handovers';
import type { ImportTables } from './imports';
import type { MasterDataTables } from './masterData';
import type { OrderTables } from './orders';
import type { PaymentTables } from './payments';
import type { VisitTables } from './visits';

export interface Tables
  extends
    CompanyTables,
    AccessTables,
    MasterDataTables,
    CustomerEditTables,
    OrderTables,
    PaymentTables,
    HandoverTables,
    ImportTables,
    VisitTables,
    BatchTables {}
