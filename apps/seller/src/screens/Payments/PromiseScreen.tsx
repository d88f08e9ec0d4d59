import { addDays, type Day, MAX_PROMISE_DAYS, promiseProblem, weekdayOf } from '@sfr/domain';
import { weekdayWords } from '@sfr/messages';
import { recordPromise, selectCollecting, selectCustomer } from '@sfr/offline';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  Chips,
  Column,
  EntryBox,
  entryOf,
  LeaveGuard,
  ProblemNotice,
  Row,
  Screen,
  Text,
  useSnackbar,
} from '../../components';
import { DateField } from '../../device';
import { useAppDispatch, useAppSelector, useT, useTask, useToday } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';
import { SPACE } from '../../theme';

import { AmountKeypad } from './components/AmountKeypad';
import { useLeaveOnceSaved } from './useLeaveOnceSaved';
import { collectWords, promiseWords } from './words';

/** Shops promise by the day's name: "Friday". */
const NAMED_DAYS = [1, 2, 3, 4, 5, 6];

export const PromiseScreen = ({ route: { params } }: ScreenProps<'Promise'>) => {
  const { customerId } = params;
  const t = useT();
  const today = useToday();
  const dispatch = useAppDispatch();
  const show = useSnackbar();
  const customer = useAppSelector((state) => selectCustomer(state, customerId));
  const { toCollect } = useAppSelector((state) => selectCollecting(state, customerId, today));
  const [entry, setEntry] = useState(entryOf(toCollect.overdue || toCollect.total));
  const [dueOn, setDueOn] = useState(addDays(today, 1));
  const [isOtherDay, setOtherDay] = useState(false);
  const { run, busy, problem: failure } = useTask();
  const { isSaved, leave } = useLeaveOnceSaved();

  const promise = { customerId, dueOn, amount: Number(entry.text) };
  const problem = promiseProblem({ ...promise, date: today });
  const days = NAMED_DAYS.map((ahead) => {
    const value = addDays(today, ahead);
    return { value, label: t(ahead === 1 ? promiseWords.tomorrow : weekdayWords[weekdayOf(value)]) };
  });

  const chooseDay = (day: Day | null) => {
    setOtherDay(day === null);
    setDueOn(day ?? addDays(today, NAMED_DAYS.length + 1));
  };
  const saved = () => {
    show(t(promiseWords.saved));
    leave();
  };

  return (
    <Screen
      title={t(promiseWords.title)}
      subtitle={customer?.name}
      scroll
      footer={
        <>
          <ProblemNotice problem={failure} />
          <Text aria-live="polite" variant="detail" tone={problem ? 'danger' : 'text'}>
            {problem ? t(problem) : t(promiseWords.onRoute, { day: dueOn })}
          </Text>
          <Button
            label={t(promiseWords.save)}
            disabled={problem !== null}
            busy={busy}
            onPress={() => void run(() => dispatch(recordPromise(promise)), saved)}
          />
        </>
      }
    >
      <Column gap="xs" style={styles.page}>
        <Row role="radiogroup" aria-label={t(collectWords.typeInto)} style={styles.inset}>
          <EntryBox
            amount="wide"
            label={t(collectWords.amount)}
            entry={entry}
            onPress={() => setEntry({ ...entry, selected: true })}
          />
        </Row>
        <Chips<Day | null>
          label={t(promiseWords.day)}
          options={[...days, { value: null, label: t(promiseWords.otherDay) }]}
          value={isOtherDay ? null : dueOn}
          onChange={chooseDay}
        />
        <Column gap="sm" style={[styles.inset, styles.fill]}>
          {isOtherDay && (
            <DateField
              label={t(promiseWords.promisedDay)}
              value={dueOn}
              min={today}
              max={addDays(today, MAX_PROMISE_DAYS)}
              onChange={setDueOn}
            />
          )}
          <AmountKeypad onChange={setEntry} />
        </Column>
      </Column>
      <LeaveGuard hasChanges={!entry.selected && !isSaved} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingVertical: SPACE.sm },
  inset: { paddingHorizontal: SPACE.md },
  fill: { flexGrow: 1 },
});
