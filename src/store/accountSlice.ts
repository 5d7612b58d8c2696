import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { GUEST_ACCOUNT, type Account } from "../domain/account";

export const accountSlice = createSlice({
  name: "account",
  initialState: GUEST_ACCOUNT,
  reducers: {
    /** Other slices drop the previous user's state on this action. */
    setAccount: (_state, { payload }: PayloadAction<Account>) => payload,
    updateAccount: (state, { payload }: PayloadAction<Partial<Account>>) =>
      Object.assign(state, payload),
  },
});

export const { setAccount, updateAccount } = accountSlice.actions;
