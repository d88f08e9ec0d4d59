import { Table, TableBody, TableCell, TableContainer, TableHead, TableRow } from '@mui/material';
import type { ReasonUse } from '@sfr/contract';
import type { ReasonGroup } from '@sfr/domain';

import { useT } from '../../../hooks';
import { reasonPageWords } from '../words';

import { MoveButtons } from './MoveButtons';
import { type ReasonActions, ReasonRow } from './ReasonRow';

type Group = ReasonGroup<ReasonUse>;

interface Props extends ReasonActions {
  label: string;
  groups: Group[];
  /** Without it, the table is one plain list. */
  onReorder?: (groups: Group[]) => void;
}

export const ReasonsTable = ({ label, groups, onReorder, ...actions }: Props) => {
  const t = useT();
  const moveButtonsFor = (group: Group, reason: ReasonUse) =>
    onReorder && (
      <MoveButtons
        name={reason.label}
        item={reason}
        among={group.reasons}
        onReorder={(reasons) => onReorder(groups.map((other) => (other === group ? { ...group, reasons } : other)))}
      />
    );

  return (
    <TableContainer>
      <Table size="small" aria-label={label} sx={{ tableLayout: 'fixed', minWidth: 900 }}>
        <TableHead>
          <TableRow>
            <TableCell>{t(reasonPageWords.reasonAndCode)}</TableCell>
            <TableCell width={270}>{t(reasonPageWords.onPhone)}</TableCell>
            <TableCell width={70} align="right">
              {t(reasonPageWords.used)}
            </TableCell>
            <TableCell width={160}>{t(reasonPageWords.lastUsed)}</TableCell>
            <TableCell width={236} align="right">
              {t(reasonPageWords.actions)}
            </TableCell>
          </TableRow>
        </TableHead>
        {groups.map((group) => (
          <TableBody key={group.category}>
            {onReorder && (
              <TableRow sx={{ bgcolor: 'background.default' }}>
                <TableCell component="th" scope="rowgroup" colSpan={4} sx={{ fontWeight: 700, color: 'primary.main' }}>
                  {group.category}
                </TableCell>
                <TableCell align="right">
                  <MoveButtons
                    name={t(reasonPageWords.category, { name: group.category })}
                    item={group}
                    among={groups}
                    onReorder={onReorder}
                  />
                </TableCell>
              </TableRow>
            )}
            {group.reasons.map((reason) => (
              <ReasonRow key={reason.code} reason={reason} moveButtons={moveButtonsFor(group, reason)} {...actions} />
            ))}
          </TableBody>
        ))}
      </Table>
    </TableContainer>
  );
};
