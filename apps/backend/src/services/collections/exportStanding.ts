import { type ExportStanding, LIVE_PAYMENT_STATES } from '@sfr/domain';
import { sql as fragment } from 'kysely';

/** Where a payment stands with accounting. */
export const EXPORT_STANDING = fragment<ExportStanding>`case
  when payments.batch is not null then case when payments.state in (${fragment.join(LIVE_PAYMENT_STATES.map(fragment.lit))}) then 'exported' else 'reversed' end
  when payments.state <> 'collected' then payments.state
  when payments.held = 1 then 'held'
  else 'waiting' end`;
