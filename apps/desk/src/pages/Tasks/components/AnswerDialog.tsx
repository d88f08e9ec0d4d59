import { type ListedTask, taskAnswerSchema, tasksApi } from '@sfr/contract';

import { useOfficeAction } from '../../../api';
import { CheckField, FormDialog, InputField, validateWith } from '../../../components';
import { useNotify, useT } from '../../../hooks';
import { taskWords } from '../words';

import { TaskRequest } from './TaskItem';

export const AnswerDialog = ({ task, onClose }: { task: ListedTask; onClose: () => void }) => {
  const t = useT();
  const notify = useNotify();
  const send = useOfficeAction(tasksApi.answer);
  const { sellerCode, date, customerId } = task;

  return (
    <FormDialog
      title={task.customerName}
      submitLabel={t(taskWords.send)}
      initialValues={{ sellerCode, date, customerId, answer: '', retire: false }}
      validate={validateWith(taskAnswerSchema)}
      onSubmit={(body) => send({ body }).then(() => notify.success(t(taskWords.sent)))}
      onClose={onClose}
    >
      <TaskRequest task={task} />
      <InputField name="answer" label={t(taskWords.answerField)} multiline minRows={3} autoFocus />
      {task.kind === 'closure' && (
        <CheckField name="retire" label={t(taskWords.retire)} hint={t(taskWords.retireHint)} />
      )}
    </FormDialog>
  );
};
