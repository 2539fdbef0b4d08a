export const TOKENS = {
  userId: 'member-a',
  accessToken: 'access-a',
  refreshToken: 'refresh-a',
  deviceToken: 'device-a',
  hasNewDeviceToken: true,
};

export const LOAN = {
  id: 'loan-1',
  type: 'loan',
  status: 'active',
  contractNo: '2402-0931-5570',
  productName: '보험계약대출',
  productNameEn: 'Policy Loan',
  principalKrw: '20000000',
  balanceKrw: '12400000',
  coverageKrw: null,
  nextDueDate: '2099-01-20',
  nextDueAmount: '356000',
  availableKinds: ['repayment'],
  isRetained: false,
};

export function createContractList(...items) {
  return { items, syncedAt: new Date().toISOString() };
}

export function createAssetOverview(overrides = {}) {
  return {
    netWorthKrw: '0',
    assetsKrw: '0',
    debtsKrw: '0',
    categories: [],
    items: [],
    connections: [],
    monthHistory: { points: [], change: null },
    areContractsIncluded: true,
    photoId: null,
    calculatedAt: new Date().toISOString(),
    ...overrides,
  };
}

export function createPage(...items) {
  return { items, nextCursor: null };
}

export function createProblem(status: number, code: string, extensions = {}) {
  return Response.json({ status, code, detail: code, ...extensions }, { status });
}

export function createEmptyResponse() {
  return new Response(null, { status: 204 });
}

export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** Returns a `fetch` that answers each `METHOD /path` with its handler's body or Response. */
export function createStubApi(handlers = {}) {
  const allHandlers = {
    'GET /me': () => ({ id: TOKENS.userId, name: '김서연', birthDate: '1985-03-01', frozenAt: null }),
    'GET /contracts': () => createContractList(LOAN),
    'GET /assets': () => createAssetOverview(),
    'GET /schedule/upcoming': () => ({ items: [], areContractsIncluded: true }),
    'GET /action-items': () => ({ items: [] }),
    'GET /culture': () => createPage(),
    'GET /culture/today': () => ({ date: '2027-01-08', item: null }),
    'GET /bookmarks/ids': () => ({ items: [] }),
    ...handlers,
  };
  return async (url, init) => {
    const handler = allHandlers[`${init.method} ${new URL(url).pathname.replace('/api', '')}`];
    const result = handler ? await handler(init, new URL(url).searchParams) : createProblem(404, 'NOT_FOUND');
    return result instanceof Response ? result : Response.json(result);
  };
}
