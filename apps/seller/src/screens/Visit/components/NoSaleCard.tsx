import {
  type Customer,
  distanceText,
  type Formats,
  metresBetween,
  positionOf,
  reasonText,
  type Visit,
} from '@sfr/domain';
import type { Translator } from '@sfr/messages';
import { removeNoSale, selectVisitRejection } from '@sfr/offline';

import { Button, Card, Notice, ProblemNotice, Row, Text } from '../../../components';
import { useAppDispatch, useAppNavigation, useAppSelector, useFormats, useTask, useT } from '../../../hooks';
import { useUndoOffer } from '../../NoSale';
import { visitScreenWords } from '../words';

const placeText = (visit: Visit, customer: Customer, formats: Formats, t: Translator): string => {
  const seller = positionOf(visit);
  const shop = positionOf(customer);
  if (!seller) return t(visitScreenWords.noPosition);
  return shop
    ? t(visitScreenWords.away, { distance: distanceText(metresBetween(seller, shop), formats) })
    : t(visitScreenWords.positioned);
};

/** Today's no-sale, which can still be changed or taken back. */
export const NoSaleCard = ({ visit, customer }: { visit: Visit; customer: Customer }) => {
  const t = useT();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const offerUndo = useUndoOffer();
  const { run, problem } = useTask();
  const rejection = useAppSelector((state) => selectVisitRejection(state, visit));
  const time =
    visit.visitedAt === null ? t(visitScreenWords.today) : t(visitScreenWords.todayAt, { time: visit.visitedAt });

  const remove = () =>
    run(
      () => dispatch(removeNoSale(visit)),
      (change) => offerUndo(t(visitScreenWords.pendingAgain), [change]),
    );

  return (
    <Card tone="warning">
      <Text variant="name">{reasonText(visit) ?? t(visitScreenWords.noSale)}</Text>
      {visit.note !== null && <Text>{visit.note}</Text>}
      <Text variant="detail">{`${time} · ${placeText(visit, customer, formats, t)}`}</Text>
      {visit.followUpOn !== null && (
        <Text variant="detail" tone="info">
          {t(visitScreenWords.followUpOn, { day: visit.followUpOn })}
        </Text>
      )}
      {rejection !== null && <Notice tone="danger" title={t(visitScreenWords.refused)} text={t(rejection)} />}
      <ProblemNotice problem={problem} />
      <Row wrap gap="xs">
        <Button
          grow
          mode="text"
          label={visit.note === null ? t(visitScreenWords.addNote) : t(visitScreenWords.editNote)}
          onPress={() => navigation.navigate('NoSale', { customerId: customer.id, editing: true })}
        />
        <Button grow mode="text" label={t(visitScreenWords.takeBack)} onPress={() => void remove()} />
      </Row>
    </Card>
  );
};
