/**
 * Lets the synchronous parser use answers that take time to find. A first pass gets a stand-in and leaves
 * its questions behind, and once they are answered the section is parsed again.
 */
export class Lookups<Answer> {
  readonly answers = new Map<string, Answer>();
  private readonly unanswered = new Set<string>();

  constructor(
    private readonly find: (key: string) => Promise<Answer>,
    private readonly standIn: Answer,
  ) {}

  /** `onMiss` is called if the stand-in is returned. */
  get(key: string, onMiss: () => void): Answer {
    if (this.answers.has(key)) return this.answers.get(key)!;
    this.unanswered.add(key);
    onMiss();
    return this.standIn;
  }

  async answerAll(between: () => Promise<void>): Promise<void> {
    for (const key of this.unanswered) {
      this.answers.set(key, await this.find(key));
      this.unanswered.delete(key);
      await between();
    }
  }
}
