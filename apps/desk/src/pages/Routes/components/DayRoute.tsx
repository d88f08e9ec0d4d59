import AddIcon from '@mui/icons-material/Add';
import DeleteIcon from '@mui/icons-material/DeleteOutlined';
import EditIcon from '@mui/icons-material/EditOutlined';
import DownIcon from '@mui/icons-material/KeyboardArrowDown';
import UpIcon from '@mui/icons-material/KeyboardArrowUp';
import {
  Alert,
  Box,
  Button,
  Chip,
  IconButton,
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableHead,
  TableRow,
  Typography,
} from '@mui/material';
import { masterDataApi, plannerApi, type PlannerStop } from '@sfr/contract';
import { columnWords, customerStatusWords } from '@sfr/messages';
import { useState } from 'react';

import { useOfficeAction } from '../../../api';
import { ConfirmDialog } from '../../../components';
import { useCan, useFormats, useNotify, useT } from '../../../hooks';
import { cycleText, moveOf, recordOf, type RouteDay } from '../stops';
import { routeWords } from '../words';

import { StopDialog } from './StopDialog';

type Dialog = { action: 'add' } | { action: 'edit' | 'remove'; stop: PlannerStop };

export const DayRoute = ({ isLoading, ...route }: RouteDay & { isLoading: boolean }) => {
  const t = useT();
  const formats = useFormats();
  const notify = useNotify();
  const canPlan = useCan()(plannerApi.moveStop);
  const move = useOfficeAction(plannerApi.moveStop);
  const remove = useOfficeAction(masterDataApi.remove);
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const { date, name: routeName, isReplaced, stops } = route.day;
  const close = () => setDialog(null);
  const dueStops = stops.filter(({ isDue }) => isDue);

  const actionsFor = (stop: PlannerStop) => {
    const { name } = stop;
    // A date's extra stops follow the weekly ones, and move among themselves.
    const peers = stops.filter(({ isDated }) => isDated === stop.isDated);
    const place = peers.indexOf(stop);
    const moveBefore = (other: PlannerStop | undefined) =>
      move({ body: moveOf(route, stop, other?.customer ?? null) }).catch(notify.failure);
    const buttons = [
      {
        Icon: UpIcon,
        label: t(routeWords.moveUp, { name }),
        disabled: place === 0,
        onClick: () => moveBefore(peers[place - 1]),
      },
      {
        Icon: DownIcon,
        label: t(routeWords.moveDown, { name }),
        disabled: stop === peers.at(-1),
        onClick: () => moveBefore(peers[place + 2]),
      },
      { Icon: EditIcon, label: t(routeWords.edit, { name }), onClick: () => setDialog({ action: 'edit', stop }) },
      {
        Icon: DeleteIcon,
        label: t(routeWords.removeOne, { name }),
        onClick: () => setDialog({ action: 'remove', stop }),
      },
    ];
    return buttons.map(({ Icon, label, ...button }) => (
      <IconButton key={label} size="small" aria-label={label} {...button}>
        <Icon fontSize="small" />
      </IconButton>
    ));
  };

  return (
    <Box aria-busy={isLoading}>
      <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 1.5, p: 2 }}>
        <Typography variant="h2" sx={{ flex: 1 }}>
          {[formats.longDay(date), routeName].filter(Boolean).join(' · ')}
        </Typography>
        {canPlan && (
          <Button variant="contained" startIcon={<AddIcon />} onClick={() => setDialog({ action: 'add' })}>
            {t(routeWords.addStop)}
          </Button>
        )}
      </Box>
      {isReplaced && (
        <Alert severity="info" sx={{ mx: 2, mb: 2 }}>
          {t(routeWords.replaced)}
        </Alert>
      )}
      {stops.length === 0 ? (
        <Typography color="textSecondary" sx={{ p: 4, textAlign: 'center' }}>
          {t(routeWords.noStops)}
        </Typography>
      ) : (
        <TableContainer>
          <Table size="small" aria-label={t(routeWords.stops)} sx={{ minWidth: 720 }}>
            <TableHead>
              <TableRow>
                <TableCell width={56}>{t(routeWords.number)}</TableCell>
                <TableCell>{t(columnWords.customer)}</TableCell>
                <TableCell>{t(columnWords.address)}</TableCell>
                <TableCell>{t(routeWords.comes)}</TableCell>
                {canPlan && <TableCell align="right">{t(routeWords.actions)}</TableCell>}
              </TableRow>
            </TableHead>
            <TableBody>
              {stops.map((stop) => (
                <TableRow
                  key={`${stop.customer} ${stop.isDated}`}
                  hover
                  sx={{ '& td': { color: stop.isDue ? undefined : 'text.secondary' } }}
                >
                  <TableCell>{stop.isDue ? dueStops.indexOf(stop) + 1 : '–'}</TableCell>
                  <TableCell>
                    {stop.name}
                    {stop.status !== 'active' && (
                      <Chip label={t(customerStatusWords[stop.status])} variant="outlined" sx={{ ml: 1 }} />
                    )}
                    <Typography variant="caption" component="div" color="textSecondary">
                      {stop.customer}
                    </Typography>
                  </TableCell>
                  <TableCell>{stop.address}</TableCell>
                  <TableCell>{stop.isDated ? t(routeWords.onlyOn, { date }) : cycleText(stop, date, t)}</TableCell>
                  {canPlan && (
                    <TableCell align="right" sx={{ whiteSpace: 'nowrap' }}>
                      {actionsFor(stop)}
                    </TableCell>
                  )}
                </TableRow>
              ))}
            </TableBody>
          </Table>
        </TableContainer>
      )}
      {dialog?.action === 'add' && <StopDialog route={route} onClose={close} />}
      {dialog?.action === 'edit' && <StopDialog route={route} stop={dialog.stop} onClose={close} />}
      {dialog?.action === 'remove' && (
        <ConfirmDialog
          danger
          title={t(routeWords.removeTitle, { name: dialog.stop.name })}
          submitLabel={t(routeWords.remove)}
          onConfirm={() => remove({ params: { kind: 'routes' }, body: { record: recordOf(route, dialog.stop) } })}
          onClose={close}
        >
          <Typography>{t(dialog.stop.isDated ? routeWords.removeDated : routeWords.removeWeekly)}</Typography>
        </ConfirmDialog>
      )}
    </Box>
  );
};
