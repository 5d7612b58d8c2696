import type { Language, Phrase } from "../content";
import { NOTE_SCORE, recordScore, type Scores } from "./scores";
import { isLatinToken, tokenizeText } from "./tokenize";

/** The tokens of each phrase's note, each preceded by a space; empty without a note. */
export type NoteIndex = string[];

export function buildNoteIndex(phrases: Phrase[], language: Language): NoteIndex {
  return phrases.map(({ note }) => (note ? ` ${tokenizeText(note[language]).join(" ")}` : ""));
}

/** Scores the phrases whose note contains `tokens` in order, starting at a word boundary. */
export function matchNotes(notes: NoteIndex, tokens: string[], scores: Scores): void {
  const text = (isLatinToken(tokens[0]) ? " " : "") + tokens.join(" ");
  notes.forEach((note, phraseIndex) => {
    if (note.includes(text)) recordScore(scores, phraseIndex, NOTE_SCORE);
  });
}
