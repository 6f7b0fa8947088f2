/** A deliberate "no", with words fit to show. Anything else that is thrown is a fault or an outage. */
export class Refusal extends Error {
  constructor(
    readonly reason: string,
    message: string,
    readonly facts: Record<string, unknown> = {},
  ) {
    super(message);
    this.name = 'Refusal';
  }
}
