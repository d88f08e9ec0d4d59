import { Platform } from 'react-native';

/** iOS asks once and never again; Android asks twice. */
export const createPermission = () => {
  const permission = {
    status: 'undetermined',
    /** What the seller answers when asked. */
    sellerAllows: true,
    prompts: 0,
    reset: () => Object.assign(permission, { status: 'undetermined', sellerAllows: true, prompts: 0 }),
    get: async () => ({
      status: permission.status,
      granted: permission.status === 'granted',
      canAskAgain: permission.prompts < (Platform.OS === 'ios' ? 1 : 2),
    }),
    request: async () => {
      const { granted, canAskAgain } = await permission.get();
      if (!granted && canAskAgain) {
        permission.prompts += 1;
        permission.status = permission.sellerAllows ? 'granted' : 'denied';
      }
      return permission.get();
    },
  };
  return permission;
};
