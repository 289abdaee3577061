/** Texts without spaces, numbered as they are added, which can be searched for a substring in one native scan. */
export class Dictionary {
  readonly texts: string[] = [];
  /** The first `joinedCount` texts, each followed by a space, and where each one ends. */
  private joined = "";
  private joinedCount = 0;
  private readonly ends: number[] = [];

  add(text: string): number {
    this.ends.push((this.ends[this.ends.length - 1] ?? 0) + text.length + 1);
    return this.texts.push(text) - 1;
  }

  /** Does now what the next search would otherwise have to. */
  prepare(): void {
    if (this.joinedCount === this.texts.length) return;
    this.joined += `${this.texts.slice(this.joinedCount).join(" ")} `;
    this.joinedCount = this.texts.length;
  }

  containing(substring: string): number[] {
    this.prepare();
    const { joined, ends } = this;
    const ids: number[] = [];
    let id = 0;
    for (let at = joined.indexOf(substring); at >= 0; at = joined.indexOf(substring, ends[id])) {
      // Galloping, since the next hit of a common substring is seldom far.
      let step = 1;
      while (ends[id + step] <= at) step *= 2;
      for (; step >= 1; step /= 2) if (ends[id + step - 1] <= at) id += step;
      ids.push(id);
    }
    return ids;
  }
}
