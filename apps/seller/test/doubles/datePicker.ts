/** Android's native dialog. A test says what the seller does in it, and it is cancelled otherwise. */
export const open = jest.fn(async () => ({ action: 'dismissedAction' }));

export default { open, dismiss: async () => true };
