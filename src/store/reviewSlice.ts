import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Grade, ReviewItem } from "../domain/scheduler";

interface ReviewState {
  /** The session's items as they were before grading. */
  items: ReviewItem[];
  /** One grade for each finished item; the length is the index of the current card. */
  grades: Grade[];
  earnedXp: number;
  canUndo: boolean;
}

const initialState: ReviewState = { items: [], grades: [], earnedXp: 0, canUndo: false };

export const reviewSlice = createSlice({
  name: "review",
  initialState,
  reducers: {
    setReviewItems: (_state, { payload }: PayloadAction<ReviewItem[]>) => ({
      ...initialState,
      items: payload,
    }),
    recordGrade(state, { payload }: PayloadAction<{ grade: Grade; earnedXp: number }>) {
      state.grades.push(payload.grade);
      state.earnedXp += payload.earnedXp;
      state.canUndo = true;
    },
    removeLastGrade(state) {
      state.grades.pop();
      state.canUndo = false;
    },
  },
});

export const { setReviewItems, recordGrade, removeLastGrade } = reviewSlice.actions;
