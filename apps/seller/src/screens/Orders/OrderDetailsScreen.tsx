import { addDays, type Day, deliveryProblem, LIMITS, type OrderDetails } from '@sfr/domain';
import { type Problem, selectOrder, setOrderDetails } from '@sfr/offline';
import { useState } from 'react';

import { Button, Chips, Column, Field, Notice, ProblemNotice, Screen, SectionTitle } from '../../components';
import { DateField } from '../../device';
import { useAppDispatch, useAppNavigation, useAppStore, useT, useToday } from '../../hooks';
import type { ScreenProps } from '../../navigation/params';

import { detailWords, orderWords } from './words';

type When = 'anyDay' | 'tomorrow' | 'otherDay';

/** Like the lines, each change is stored as it is made. */
export const OrderDetailsScreen = ({ route: { params } }: ScreenProps<'OrderDetails'>) => {
  const t = useT();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const today = useToday();
  const [details, setDetails] = useState((): OrderDetails => {
    const { note = null, deliveryDate = null, poNumber = null } = selectOrder(store.getState(), params.orderId) ?? {};
    return { note, deliveryDate, poNumber };
  });
  const [problem, setProblem] = useState<Problem | null>(null);

  const change = (changes: Partial<OrderDetails>) => {
    const changed = { ...details, ...changes };
    setDetails(changed);
    void dispatch(setOrderDetails({ ...params, ...changed })).then((result) =>
      setProblem(result.ok ? null : result.error),
    );
  };

  const days: Record<When, Day | null> = { anyDay: null, tomorrow: addDays(today, 1), otherDay: addDays(today, 2) };
  const options: { value: When; label: string }[] = [
    { value: 'anyDay', label: t(detailWords.anyDay) },
    { value: 'tomorrow', label: t(detailWords.tomorrow) },
    { value: 'otherDay', label: t(detailWords.otherDay) },
  ];
  const when = options.find(({ value }) => days[value] === details.deliveryDate)?.value ?? 'otherDay';
  const passed = deliveryProblem(details, today);

  return (
    <Screen
      title={t(detailWords.title)}
      scroll
      footer={
        <>
          <ProblemNotice problem={problem} />
          <Button label={t(orderWords.done)} onPress={() => navigation.goBack()} />
        </>
      }
    >
      <Column padded>
        <Field
          label={t(detailWords.note)}
          value={details.note ?? ''}
          onChangeText={(note) => change({ note })}
          maxLength={LIMITS.noteLength}
          multiline
        />
        <Field
          label={t(detailWords.poNumber)}
          value={details.poNumber ?? ''}
          onChangeText={(poNumber) => change({ poNumber })}
          maxLength={LIMITS.codeLength}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Column>
      <SectionTitle title={t(detailWords.delivery)} />
      <Chips
        label={t(detailWords.delivery)}
        options={options}
        value={when}
        onChange={(chosen) => change({ deliveryDate: days[chosen] })}
      />
      {details.deliveryDate !== null && (
        <Column padded>
          <DateField
            label={t(detailWords.deliveryDay)}
            value={details.deliveryDate}
            min={today}
            onChange={(deliveryDate) => change({ deliveryDate })}
          />
          {passed && <Notice tone="danger" text={t(passed)} />}
        </Column>
      )}
    </Screen>
  );
};
