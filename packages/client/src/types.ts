import type {
  CheckIn,
  CheckInAnswer,
  HistoryAnswer,
  LoginAnswer,
  LoginRequest,
  MasterAnswer,
  PasswordRequest,
  PingUpload,
  PortfolioAnswer,
  UploadName,
  UploadOf,
  UploadResultOf,
} from '@sfr/contract/seller';

export interface CompanyAccess {
  token: string;
  companyId: string;
  signal?: AbortSignal;
}

/** Awaited between the slices in which a download is checked: the moment to show progress and let the screen draw. */
export type OnRowsRead = (done: number, total: number) => Promise<void>;

/** The lists that the caller has from earlier downloads, by their names on the wire, each as it was given. */
export type HeldLists = Partial<Record<string, { version: string; rows: readonly unknown[] }>>;

export type Downloaded<Answer> = Omit<Answer, 'versions'> & { versions: Record<string, string> };

/** Gives the whole answer, of which only what differs from `held` had to travel. */
type Download<Answer> = (held?: HeldLists, onRowsRead?: OnRowsRead) => Promise<Downloaded<Answer>>;

/** Every call gives a checked answer or throws an `ApiError`. An upload's answer names every record that was sent. */
export interface CompanyApi {
  checkIn: (phone: CheckIn) => Promise<CheckInAnswer>;
  getMaster: Download<MasterAnswer>;
  getPortfolio: Download<PortfolioAnswer>;
  getHistory: Download<HistoryAnswer>;
  upload: <Name extends UploadName>(name: Name, records: UploadOf<Name>[]) => Promise<UploadResultOf<Name>[]>;
  uploadPings: (pings: PingUpload[]) => Promise<void>;
  withdrawOrder: (orderId: string) => Promise<'withdrawn' | 'already_exported'>;
}

export interface SellerClient {
  signIn: (credentials: LoginRequest) => Promise<LoginAnswer>;
  setPassword: (token: string, passwords: PasswordRequest) => Promise<void>;
  signOut: (token: string) => Promise<void>;
  forCompany: (access: CompanyAccess) => CompanyApi;
}
