import { addToneAnswer, loadToneAnswerCounts } from "../db/toneAnswers";
import { createToneQuestion, type ToneAnswerCount, type ToneQuestion } from "../domain/earTraining";
import type { Tone } from "../domain/jyutping";
import type { AppThunk } from "./store";

export function readToneAnswerCounts(): AppThunk<Promise<ToneAnswerCount[]>> {
  return (_dispatch, getState, { database }) =>
    database.transact((sql) => loadToneAnswerCounts(sql, getState().account.userId));
}

export function drawToneQuestion(): AppThunk<
  Promise<{ question: ToneQuestion; counts: ToneAnswerCount[] }>
> {
  return async (dispatch, _getState, { random }) => {
    const counts = await dispatch(readToneAnswerCounts());
    return { question: createToneQuestion(counts, random), counts };
  };
}

export function saveToneAnswer(tone: Tone, answeredTone: Tone): AppThunk {
  return (_dispatch, getState, { database }) =>
    database.transact((sql) => addToneAnswer(sql, getState().account.userId, tone, answeredTone));
}
