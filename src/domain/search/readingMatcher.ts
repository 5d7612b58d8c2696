import { CONTINUATION, PHRASE_BOUNDARY } from "./readingIndex";
import type { ReadingIndex } from "./readingIndex";
import type { Edge, Lattice } from "./readingLattice";
import { combinePenalties, getPartialScore, PENALTY, recordScore, SCOPE } from "./scores";
import type { Scores } from "./scores";

const MIN_PARTIAL_SYLLABLE_COUNT = 2;
const MIN_PARTIAL_COVERAGE = 0.5;

/** Receives the positions `first` to `next - 1`, which match the query up to `edge.end`. */
type PathVisitor = (first: number, next: number, edge: Edge, penalty: number) => void;

/**
 * Follows the lattice from `queryOffset` along every phrase for as long as the two agree, and
 * visits each path that reaches the query offset `minEnd`.
 */
function walkPaths(
  index: ReadingIndex,
  lattice: Lattice,
  queryOffset: number,
  minEnd: number,
  visitPath: PathVisitor,
): void {
  const { syllables, tones, characters } = index;

  function followEdges(
    edges: Edge[],
    first: number,
    position: number,
    previousPenalty: number,
  ): void {
    for (let edgeIndex = 0; edgeIndex < edges.length; edgeIndex++) {
      const edge = edges[edgeIndex];
      const isWrongTone = edge.tones !== undefined && !edge.tones.includes(tones[position]);
      const edgePenalty = isWrongTone
        ? combinePenalties(edge.penalty, PENALTY.approximate)
        : edge.penalty;
      const penalty = combinePenalties(previousPenalty, edgePenalty);
      let next = position + 1;
      while (edge.isWritten && characters[next] === CONTINUATION) next++;
      if (edge.end >= minEnd) visitPath(first, next, edge, penalty);

      const nextEdges = lattice[edge.end];
      if (!nextEdges) continue;
      const syllableEdges = nextEdges.get(syllables[next]);
      if (syllableEdges) followEdges(syllableEdges, first, next, penalty);
      const characterEdges = nextEdges.get(characters[next]);
      if (characterEdges) followEdges(characterEdges, first, next, penalty);
    }
  }

  lattice[queryOffset]?.forEach((edges, unit) => {
    index.positionsByUnit
      .get(unit)
      ?.forEach((position) => followEdges(edges, position, position, 0));
  });
}

function isWholePhrase({ syllables }: ReadingIndex, first: number, next: number): boolean {
  return syllables[first - 1] === PHRASE_BOUNDARY && syllables[next] === PHRASE_BOUNDARY;
}

/** Scores the phrases that contain the whole query, as characters, romanization or a mix. */
export function matchReadings(index: ReadingIndex, lattice: Lattice, scores: Scores): void {
  walkPaths(index, lattice, 0, lattice.length, (first, next, edge, penalty) => {
    const scope = isWholePhrase(index, first, next) ? SCOPE.whole : SCOPE.contiguous;
    recordScore(
      scores,
      index.phraseIndexes[first],
      scope + penalty + (edge.isPrefix ? PENALTY.prefix : 0),
    );
  });
}

/** Scores the phrases that lie wholly inside the query, or that contain half of it. */
export function matchPartialReadings(index: ReadingIndex, lattice: Lattice, scores: Scores): void {
  for (let start = 0; start < lattice.length; start++) {
    walkPaths(index, lattice, start, start, (first, next, edge, penalty) => {
      if (edge.isPrefix || next - first < MIN_PARTIAL_SYLLABLE_COUNT) return;
      const coverage = (edge.end - start) / lattice.length;
      const isWhole = isWholePhrase(index, first, next);
      if (!isWhole && coverage < MIN_PARTIAL_COVERAGE) return;
      const scope = isWhole ? SCOPE.whole : SCOPE.contiguous;
      recordScore(scores, index.phraseIndexes[first], getPartialScore(coverage) + scope + penalty);
    });
  }
}
