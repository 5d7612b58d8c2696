import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { getLocalDate, getLocalHour, type LocalDate, type Moment } from "../domain/dates";

export interface ClockState {
  today: LocalDate;
  hour: number;
  timeZone: string;
}

const initialState: ClockState = { today: "1970-01-01", hour: 0, timeZone: "UTC" };

export function toClockState(moment: Moment): ClockState {
  const { now, timeZone } = moment;
  return { today: getLocalDate(now, timeZone), hour: getLocalHour(moment), timeZone };
}

export const clockSlice = createSlice({
  name: "clock",
  initialState,
  reducers: {
    setClock: (state, { payload }: PayloadAction<ClockState>) => Object.assign(state, payload),
  },
});

export const { setClock } = clockSlice.actions;
