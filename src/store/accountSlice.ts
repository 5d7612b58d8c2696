import { createSlice } from "@reduxjs/toolkit";

export const GUEST_USER_ID = "guest";

export const accountSlice = createSlice({
  name: "account",
  initialState: { userId: GUEST_USER_ID },
  reducers: {},
});
