import { type Customer, distanceText, type Formats, metresBetween, positionOf, type Visit } from '@sfr/domain';
import { removeNoSale, selectVisitRejection } from '@sfr/offline';

import { Button, Card, Notice, ProblemNotice, Row, Text } from '../../../components';
import { useAppDispatch, useAppNavigation, useAppSelector, useFormats, useTask, useT } from '../../../hooks';
import { useUndoOffer } from '../../NoSale';

const placeText = (visit: Visit, customer: Customer, formats: Formats): string => {
  const seller = positionOf(visit);
  const shop = positionOf(customer);
  if (!seller) return 'no position';
  return shop ? `${distanceText(metresBetween(seller, shop), formats)} from the customer` : 'position recorded';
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
  const time = visit.visitedAt === null ? 'Today' : `Today at ${formats.time(visit.visitedAt)}`;

  const remove = () =>
    run(
      () => dispatch(removeNoSale(visit)),
      (change) => offerUndo('The visit is pending again', [change]),
    );

  return (
    <Card tone="warning">
      <Text variant="name">{visit.reasonLabel ?? 'No sale'}</Text>
      {visit.note !== null && <Text>{visit.note}</Text>}
      <Text variant="detail">{`${time} · ${placeText(visit, customer, formats)}`}</Text>
      {visit.followUpOn !== null && (
        <Text variant="detail" tone="info">{`Follow-up on ${formats.longDay(visit.followUpOn)}`}</Text>
      )}
      {rejection !== null && <Notice tone="danger" title="Not accepted by the office" text={t(rejection)} />}
      <ProblemNotice problem={problem} />
      <Row wrap gap="xs">
        <Button
          grow
          mode="text"
          label={visit.note === null ? 'Add a note' : 'Edit note'}
          onPress={() => navigation.navigate('NoSale', { customerId: customer.id, editing: true })}
        />
        <Button grow mode="text" label="Take back" onPress={() => void remove()} />
      </Row>
    </Card>
  );
};
