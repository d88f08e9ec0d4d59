import type { Migration } from 'kysely';

import * as companies from './001-companies';
import * as access from './002-access';
import * as masterData from './003-master-data';
import * as orders from './004-orders';
import * as imports from './005-imports';
import * as visits from './006-visits';
import * as batches from './007-batches';
import * as language from './008-language';
import * as writeNumbers from './009-write-numbers';
import * as roles from './010-roles';
import * as exportedNames from './011-exported-names';
import * as baskets from './012-baskets';
import * as cover from './013-cover';
import * as billing from './014-billing';
import * as uploadVerdicts from './015-upload-verdicts';
import * as shopsAndStops from './016-shops-and-stops';
import * as exportProfile from './017-export-profile';
import * as payments from './018-payments';
import * as customerEdits from './019-customer-edits';
import * as phones from './020-phones';
import * as paymentBatches from './021-payment-batches';
import * as creditControl from './022-credit-control';
import * as packageFiles from './023-package-files';
import * as tasks from './024-tasks';
import * as rowPrints from './025-row-prints';
import * as anyAge from './026-any-age';

/** A released migration never changes; a change is a new one at the end. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-companies': companies,
  '002-access': access,
  '003-master-data': masterData,
  '004-orders': orders,
  '005-imports': imports,
  '006-visits': visits,
  '007-batches': batches,
  '008-language': language,
  '009-write-numbers': writeNumbers,
  '010-roles': roles,
  '011-exported-names': exportedNames,
  '012-baskets': baskets,
  '013-cover': cover,
  '014-billing': billing,
  '015-upload-verdicts': uploadVerdicts,
  '016-shops-and-stops': shopsAndStops,
  '017-export-profile': exportProfile,
  '018-payments': payments,
  '019-customer-edits': customerEdits,
  '020-phones': phones,
  '021-payment-batches': paymentBatches,
  '022-credit-control': creditControl,
  '023-package-files': packageFiles,
  '024-tasks': tasks,
  '025-row-prints': rowPrints,
  '026-any-age': anyAge,
};
