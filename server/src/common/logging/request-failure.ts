/** Passed to a logger, so the error's entry has the id that the client received. */
export class RequestFailure {
  constructor(
    readonly requestId: string,
    readonly error: unknown,
  ) {}
}
