/** Every stated limit. The phone checks them before it saves and the backend again before it stores. */
export const LIMITS = {
  qty: 9_999,
  linesPerOrder: 500,
  unitPrice: 99_999_999,
  amount: 999_999_999_999,
  ordersPerBatch: 50,
  customersPerBatch: 200,
  paymentsPerBatch: 50,
  allocationsPerPayment: 500,
  visitsPerBatch: 200,
  pingsPerBatch: 500,
  idLength: 100,
  codeLength: 64,
  nameLength: 200,
  addressLength: 300,
  noteLength: 500,
  passwordMinLength: 8,
  /** bcrypt reads no further. */
  passwordMaxBytes: 72,
} as const;
