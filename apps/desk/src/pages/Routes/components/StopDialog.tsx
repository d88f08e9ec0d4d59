import { masterDataApi, plannerApi, type PlannerStop } from '@sfr/contract';
import { type Base, LIMITS, STOP_INTERVALS, type StopCycle } from '@sfr/domain';
import { columnWords, saying } from '@sfr/messages';
import { useState } from 'react';
import * as z from 'zod';

import { useOfficeAction } from '../../../api';
import { ChoiceField, CodeField, FormDialog, InputField, useFieldLook, validateWith } from '../../../components';
import { useT, useToday } from '../../../hooks';
import { cycleText, moveOf, recordOf, type RouteDay } from '../stops';
import { routeWords } from '../words';

const ONCE = 'once';

const CYCLES: StopCycle[] = STOP_INTERVALS.flatMap((everyWeeks) =>
  Array.from({ length: everyWeeks }, (_, index) => ({ everyWeeks, week: index + 1 })),
);

const keyOf = ({ everyWeeks, week }: StopCycle) => `${everyWeeks} ${week}`;

const schema = z.object({
  customer: z.string().min(1, saying({ code: 'field_empty' })),
  name: z.string().trim().max(LIMITS.nameLength),
});

interface Values {
  customer: string;
  cycle: string;
  name: string;
  /** The customer whose stop this one comes before; blank for the end. */
  before: string;
}

const toFields = ({ cycle, name }: Values) => {
  const { everyWeeks = 1, week = 1 } = CYCLES.find((each) => keyOf(each) === cycle) ?? {};
  return { every_weeks: everyWeeks, week, name };
};

interface Props {
  route: RouteDay;
  /** Undefined adds one. */
  stop?: PlannerStop;
  onClose: () => void;
}

const CycleField = ({ route: { day }, stop }: Omit<Props, 'onClose'>) => {
  const t = useT();
  const isPast = day.date < useToday();
  useFieldLook('every_weeks', { label: t(columnWords.everyWeeks) });
  useFieldLook('week', { label: t(columnWords.week) });

  const weekly = CYCLES.map((cycle) => ({ value: keyOf(cycle), label: cycleText(cycle, day.date, t) }));
  const once = { value: ONCE, label: t(routeWords.onlyOn, { date: day.date }) };
  const isOnlyOnce = stop?.isDated ?? day.isReplaced;
  const choices = isOnlyOnce ? [once] : [...weekly, ...(stop || isPast ? [] : [once])];
  return <ChoiceField name="cycle" label={t(routeWords.comes)} choices={choices} />;
};

export const StopDialog = ({ route, stop, onClose }: Props) => {
  const t = useT();
  const save = useOfficeAction(masterDataApi.save);
  const move = useOfficeAction(plannerApi.moveStop);
  const { stops, name, isReplaced } = route.day;
  const peers = stops.filter(({ isDated }) => isDated === stop?.isDated);
  const [initialValues] = useState<Values>(() => ({
    customer: stop?.customer ?? '',
    cycle: (stop?.isDated ?? isReplaced) ? ONCE : keyOf(stop ?? { everyWeeks: 1, week: 1 }),
    name,
    before: peers[peers.findIndex(({ customer }) => customer === stop?.customer) + 1]?.customer ?? '',
  }));

  const submit = async (values: Values, { base, ...changes }: { base: Base }) => {
    const named = { customer: values.customer, isDated: values.cycle === ONCE };
    const record = { ...changes, ...recordOf(route, named) };
    await save({ params: { kind: 'routes' }, body: { record, isNew: !stop, base } });
    if (values.before !== initialValues.before) await move({ body: moveOf(route, named, values.before || null) });
  };

  const places = [
    ...peers
      .filter(({ customer }) => customer !== stop?.customer)
      .map((other) => ({ value: other.customer, label: t(routeWords.before, { name: other.name }) })),
    { value: '', label: t(routeWords.last) },
  ];
  return (
    <FormDialog
      title={stop ? stop.name : t(routeWords.addStop)}
      submitLabel={t(routeWords.save)}
      initialValues={initialValues}
      toFields={toFields}
      validate={validateWith(schema)}
      onSubmit={submit}
      onClose={onClose}
    >
      {!stop && <CodeField kind="customers" name="customer" label={t(columnWords.customer)} />}
      <CycleField route={route} stop={stop} />
      {stop && <ChoiceField name="before" label={t(routeWords.place)} choices={places} />}
      {(!stop?.isDated || isReplaced) && (
        <InputField name="name" label={t(columnWords.routeName)} hint={t(routeWords.nameHint)} />
      )}
    </FormDialog>
  );
};
