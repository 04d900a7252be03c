/** Twice the watches that a server is meant to hold. */
const KEPT = 20_000;

/** What a server keeps at hand about its watches. When full, it forgets the oldest. */
export class Recent<Value> extends Map<string, Value> {
  override set(key: string, value: Value): this {
    super.set(key, value);
    if (this.size > KEPT) {
      const [oldest = ''] = this.keys();
      this.delete(oldest);
    }
    return this;
  }
}
