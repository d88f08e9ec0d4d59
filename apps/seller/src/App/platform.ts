/** Where a new install looks for its server. The seller can type another. */
export const defaultServerAddress: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
