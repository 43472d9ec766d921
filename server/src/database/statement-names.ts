// PostgreSQL keeps a prepared statement until its connection ends, so their number is bounded.
const MAX_STATEMENT_COUNT = 1000;
// A statement with more has an IN list or a bulk insert, whose text rarely repeats.
const MAX_PARAMETER_COUNT = 16;

/** Names SQL texts, so that each connection parses and plans a repeated one only once. */
export class StatementNames {
  private readonly namesByText = new Map<string, string>();
  private issuedCount = 0;

  /** Undefined for a statement that should not be prepared. */
  findName(text: string, parameterCount: number): string | undefined {
    // A text without parameters can hold several statements, as a migration does.
    if (parameterCount === 0 || parameterCount > MAX_PARAMETER_COUNT) {
      return undefined;
    }
    if (!this.namesByText.has(text) && this.namesByText.size < MAX_STATEMENT_COUNT) {
      this.namesByText.set(text, `fairlead_${++this.issuedCount}`);
    }
    return this.namesByText.get(text);
  }

  /** Every text then gets a new name, and so is prepared again. */
  clear(): void {
    this.namesByText.clear();
  }
}
