import type { Phrase } from "../../src/domain/content";

export interface Problem {
  /** The phrase, lesson, category or file at fault. */
  subject: string;
  /** Absent when the problem concerns the whole library. */
  categoryId?: string;
  rule: string;
  message: string;
}

export function createPhraseProblem(phrase: Phrase, rule: string, message: string): Problem {
  return { subject: `${phrase.id} ${phrase.hanzi}`, categoryId: phrase.categoryId, rule, message };
}

export function formatProblem({ subject, rule, message }: Problem): string {
  return `${subject}: [${rule}] ${message}`;
}
