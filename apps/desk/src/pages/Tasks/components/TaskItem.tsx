import { Box, Button, Chip, ListItem, Typography } from '@mui/material';
import type { ListedTask } from '@sfr/contract';
import { taskKindWords } from '@sfr/messages';

import { useT } from '../../../hooks';
import { taskWords } from '../words';

const AS_TYPED = { whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' };

export const TaskRequest = ({ task }: { task: ListedTask }) => {
  const t = useT();
  return (
    <Box>
      <Typography variant="body2" color="textSecondary">
        {t(taskWords.from, { seller: task.sellerName, date: task.date, reason: task.reasonLabel })}
      </Typography>
      {task.note !== null && <Typography sx={AS_TYPED}>{task.note}</Typography>}
    </Box>
  );
};

export const TaskItem = ({ task, onAnswer }: { task: ListedTask; onAnswer?: () => void }) => {
  const t = useT();
  const { customerName, answer, answeredAt, answeredBy } = task;

  return (
    <ListItem divider sx={{ alignItems: 'start', gap: 2, py: 1.5 }}>
      <Box sx={{ flex: 1, minWidth: 0 }}>
        <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', columnGap: 1 }}>
          <Typography sx={{ fontWeight: 500 }}>{customerName}</Typography>
          <Typography variant="body2" color="textSecondary">
            {[task.customerCode, task.customerPhone].filter(Boolean).join(' · ')}
          </Typography>
          <Chip variant="outlined" label={t(taskKindWords[task.kind])} />
        </Box>
        <TaskRequest task={task} />
        {answeredAt !== null && (
          <Box sx={{ mt: 1, pl: 1.5, borderLeft: 3, borderColor: 'primary.main' }}>
            <Typography sx={AS_TYPED}>{answer}</Typography>
            <Typography variant="caption" color="textSecondary">
              {t(taskWords.answeredBy, { by: answeredBy ?? '', at: answeredAt })}
            </Typography>
          </Box>
        )}
      </Box>
      {onAnswer && (
        <Button variant="outlined" aria-label={t(taskWords.answerFor, { customer: customerName })} onClick={onAnswer}>
          {t(taskWords.answer)}
        </Button>
      )}
    </ListItem>
  );
};
