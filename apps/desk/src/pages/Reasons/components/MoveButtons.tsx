import DownIcon from '@mui/icons-material/KeyboardArrowDown';
import UpIcon from '@mui/icons-material/KeyboardArrowUp';
import { IconButton } from '@mui/material';
import { visitsApi } from '@sfr/contract';

import { useCan, useT } from '../../../hooks';
import { reasonPageWords } from '../words';

interface Props<Item> {
  name: string;
  item: Item;
  among: readonly Item[];
  onReorder: (items: Item[]) => void;
}

/** Moves one item of a list a place up or down. */
export const MoveButtons = <Item,>({ name, item, among, onReorder }: Props<Item>) => {
  const t = useT();
  if (!useCan()(visitsApi.changeReasons)) return null;

  const index = among.indexOf(item);
  const moveTo = (place: number) => {
    const others = among.filter((other) => other !== item);
    onReorder([...others.slice(0, place), item, ...others.slice(place)]);
  };

  return (
    <>
      <IconButton
        size="small"
        aria-label={t(reasonPageWords.moveUp, { name })}
        disabled={index === 0}
        onClick={() => moveTo(index - 1)}
      >
        <UpIcon fontSize="small" />
      </IconButton>
      <IconButton
        size="small"
        aria-label={t(reasonPageWords.moveDown, { name })}
        disabled={index === among.length - 1}
        onClick={() => moveTo(index + 1)}
      >
        <DownIcon fontSize="small" />
      </IconButton>
    </>
  );
};
