export const DATEV_APP = { clientId: 'foyer-development', clientSecret: 'datev-simulator-secret' };

/** An upload that DATEV has booked. */
export interface DatevImport {
  service: 'extf' | 'dxso';
  clientId: string;
  files: { name: string; content: Buffer }[];
}

export interface DatevFaults {
  isUnavailable: boolean;
  /** Executes the next request that books, then drops the connection. */
  isNextReplyLost: boolean;
  /** Makes each import fail with this text. */
  validationError: string | null;
  isServiceMissing: boolean;
  accessTokenLifetimeSeconds: number;
}

export interface DatevState {
  faults: DatevFaults;
  imports: DatevImport[];
  /** Each maps to the granted scopes. */
  accessTokens: Map<string, string[]>;
  refreshTokens: Map<string, string[]>;
}

export function createState(): DatevState {
  return {
    faults: {
      isUnavailable: false,
      isNextReplyLost: false,
      validationError: null,
      isServiceMissing: false,
      accessTokenLifetimeSeconds: 900,
    },
    imports: [],
    accessTokens: new Map(),
    refreshTokens: new Map(),
  };
}
