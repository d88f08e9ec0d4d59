import type {
  CustomersAnswer,
  CustomerUpload,
  HistoryAnswer,
  LoginAnswer,
  LoginRequest,
  MasterAnswer,
  OrderUpload,
  PasswordRequest,
  PingUpload,
  PortfolioAnswer,
  UploadResult,
  VisitUpload,
} from '@sfr/contract';

export interface CompanyAccess {
  token: string;
  companyId: string;
  signal?: AbortSignal;
}

/** Every call gives a checked answer or throws an `ApiError`. An upload's answer names every record that was sent. */
export interface CompanyApi {
  /** The server may leave out the sections whose versions are `known`. */
  getMaster: (known?: MasterAnswer['versions']) => Promise<MasterAnswer>;
  getPortfolio: () => Promise<PortfolioAnswer>;
  getHistory: () => Promise<HistoryAnswer>;
  uploadCustomers: (customers: CustomerUpload[]) => Promise<CustomersAnswer['results']>;
  uploadOrders: (orders: OrderUpload[]) => Promise<UploadResult[]>;
  uploadVisits: (visits: VisitUpload[]) => Promise<UploadResult[]>;
  uploadPings: (pings: PingUpload[]) => Promise<void>;
  withdrawOrder: (orderId: string) => Promise<'withdrawn' | 'already_exported'>;
}

export interface SellerClient {
  signIn: (credentials: LoginRequest) => Promise<LoginAnswer>;
  setPassword: (token: string, passwords: PasswordRequest) => Promise<void>;
  signOut: (token: string) => Promise<void>;
  forCompany: (access: CompanyAccess) => CompanyApi;
}
