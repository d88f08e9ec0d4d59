import { List, Tab, Tabs, Typography } from '@mui/material';
import { type ListedTask, tasksApi } from '@sfr/contract';
import { useState } from 'react';

import { useOfficeQuery } from '../../api';
import { Loaded, Page, Pager, Section } from '../../components';
import { useCan, usePaging, useT } from '../../hooks';

import { AnswerDialog } from './components/AnswerDialog';
import { TaskItem } from './components/TaskItem';
import { taskWords } from './words';

export const TasksPage = () => {
  const t = useT();
  const canAnswer = useCan()(tasksApi.answer);
  const [view, setView] = useState<'waiting' | 'answered'>('waiting');
  const [paging, setPaging] = usePaging(view);
  const [answering, setAnswering] = useState<ListedTask | null>(null);
  const answered = view === 'answered';
  const query = useOfficeQuery(tasksApi.list, { query: { answered, ...paging } });

  return (
    <Page title={t(taskWords.title)} purpose={t(taskWords.purpose)}>
      <Tabs aria-label={t(taskWords.title)} value={view} onChange={(_, chosen: typeof view) => setView(chosen)}>
        <Tab value="waiting" label={t(taskWords.waiting)} />
        <Tab value="answered" label={t(taskWords.answered)} />
      </Tabs>
      <Loaded query={query}>
        {({ rows, count }) => (
          <Section flush>
            {count === 0 ? (
              <Typography color="textSecondary" sx={{ p: 4, textAlign: 'center' }}>
                {t(answered ? taskWords.noneAnswered : taskWords.noneWaiting)}
              </Typography>
            ) : (
              <List disablePadding>
                {rows.map((task) => (
                  <TaskItem
                    key={`${task.sellerCode} ${task.date} ${task.customerId}`}
                    task={task}
                    onAnswer={canAnswer && task.answer === null ? () => setAnswering(task) : undefined}
                  />
                ))}
              </List>
            )}
            {(count > paging.pageSize || paging.page > 0) && (
              <Pager count={count} paging={paging} onPaging={setPaging} />
            )}
          </Section>
        )}
      </Loaded>
      {answering && <AnswerDialog task={answering} onClose={() => setAnswering(null)} />}
    </Page>
  );
};
