import type { DeviceStorage } from '../createDeviceStorage';
import type { Network } from '../createTestPhone';

/** Breaks one mechanism on purpose, to show that the simulation notices. */
export interface Sabotage {
  network?: (network: Network) => Network;
  device?: (device: DeviceStorage) => DeviceStorage;
}

/** The server no longer recognises a repeated order: each repeat reaches it under a new key. */
export const breakIdempotency = (): Sabotage => {
  const uploads = new Map<string, number>();
  const keyFor = (id: string) => {
    uploads.set(id, (uploads.get(id) ?? 0) + 1);
    return uploads.get(id) === 1 ? id : `${id}~${uploads.get(id)}`;
  };

  return {
    network: (network) => (request, send) =>
      network(request, async () => {
        if (!request.url?.endsWith('/orders')) return send();
        const { orders } = JSON.parse(request.data) as { orders: { id: string }[] };
        request.data = JSON.stringify({ orders: orders.map((order) => ({ ...order, id: keyFor(order.id) })) });
        const answer = await send();
        return { ...answer, data: answer.data.replace(/~\d+/g, '') };
      }),
  };
};

/** Uploads of this kind lose their revision, so the server cannot tell a late copy from a new one. */
export const breakRevisions = (kind: 'orders' | 'customers'): Sabotage => ({
  network: (network) => (request, send) => {
    if (request.url?.endsWith(`/${kind}`)) request.data = request.data.replace(/,"revision":\d+/g, '');
    return network(request, send);
  },
});

/** Each download is written over the one before it, instead of beside it. */
export const breakPointerSwitch = (): Sabotage => ({
  device: (device) => {
    const { launch } = device;
    const inPlace = (key: string) => key.replace(/\/cached\/\d+\//, '/in-place/');
    device.launch = () => {
      const app = launch();
      const { getItem, setItem } = app.storage;
      const storage: typeof app.storage = {
        ...app.storage,
        getItem: (key) => getItem(inPlace(key)),
        setItem: (key, value) => setItem(inPlace(key), value),
      };
      return { ...app, storage };
    };
    return device;
  },
});

/** Customer edits no longer say what they started from, so the last to arrive wins. */
export const breakBases = (): Sabotage => ({
  network: (network) => (request, send) => {
    if (request.url?.endsWith('/customers')) request.data = request.data.replace(/,"base":\{[^}]*\}/g, '');
    return network(request, send);
  },
});
