import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { buildLibrary, type Library } from "../domain/library";

const initialState = buildLibrary({ version: 0, checksum: "", categories: [], phrases: [] });

export const librarySlice = createSlice({
  name: "library",
  initialState,
  reducers: {
    // Immer skips a frozen object; otherwise it would deep-freeze every phrase at launch.
    setLibrary: (_state, { payload }: PayloadAction<Library>) => Object.freeze(payload),
  },
});

export const { setLibrary } = librarySlice.actions;
