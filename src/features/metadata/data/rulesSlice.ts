import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '@/src/infrastructure/store/state';

import { DEFAULT_RULES, type ExtractionRule } from '../domain/rules';

export interface RulesState {
  /** In the order that they are tried. */
  list: ExtractionRule[];
}

declare module '@/src/infrastructure/store/state' {
  interface RootState {
    rules: RulesState;
  }
}

const initialState: RulesState = { list: DEFAULT_RULES };

export const numbered = (list: ExtractionRule[]): RulesState => ({
  list: list.map((rule, order) => ({ ...rule, order })),
});

const rulesSlice = createSlice({
  name: 'rules',
  initialState,
  reducers: {
    /** Adds the rule at its `order`, or moves it there with its changes. */
    rulePlaced: ({ list }, { payload }: PayloadAction<ExtractionRule>) =>
      numbered(list.filter(({ id }) => id !== payload.id).toSpliced(payload.order, 0, payload)),
    ruleRemoved: ({ list }, { payload }: PayloadAction<string>) =>
      numbered(list.filter(({ id }) => id !== payload)),
    rulesReplaced: (_state, { payload }: PayloadAction<ExtractionRule[]>) => numbered(payload),
  },
});

export const { rulePlaced, ruleRemoved, rulesReplaced } = rulesSlice.actions;
export const rulesReducer = rulesSlice.reducer;

export const selectRules = (state: RootState) => state.rules.list;
