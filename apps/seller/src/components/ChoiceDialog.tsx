import { useT } from '../hooks/useLanguage';

import type { ChoiceProps } from './Chips';
import { Dialog } from './Dialog';
import { RadioList } from './RadioList';
import { kitWords } from './words';

/** One tap chooses and closes. */
export const ChoiceDialog = <Value,>({
  label,
  options,
  value,
  onChange,
  onDismiss,
}: ChoiceProps<Value> & { onDismiss: () => void }) => {
  const t = useT();

  return (
    <Dialog title={label} dismissLabel={t(kitWords.cancel)} onDismiss={onDismiss}>
      <RadioList
        label={label}
        options={options}
        value={value}
        onChange={(chosen) => {
          onDismiss();
          onChange(chosen);
        }}
      />
    </Dialog>
  );
};
