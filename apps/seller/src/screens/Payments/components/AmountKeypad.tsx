import { LIMITS } from '@sfr/domain';

import { type Entry, Keypad, keysWith, pressKey } from '../../../components';

const ROWS = keysWith('point');

const LONGEST_AMOUNT = `${LIMITS.amount}.00`.length;

export const AmountKeypad = ({ onChange }: { onChange: (change: (entry: Entry) => Entry) => void }) => (
  <Keypad rows={ROWS} isOff={() => false} onKey={(key) => onChange((entry) => pressKey(entry, key, LONGEST_AMOUNT))} />
);
