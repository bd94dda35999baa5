import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Tag } from '@sensor-alert/contract';
import { changesReceived, tagRemoved } from '../actions';
import { findById, keepIfSame } from '../sameContent';

interface TagsState {
  items: Tag[];
  loaded: boolean;
}

function takeIfNewer({ items }: TagsState, tag: Tag) {
  const index = items.findIndex(({ id }) => id === tag.id);
  const held = items[index];
  if (!held) {
    items.push(tag);
  } else if (tag.revision >= held.revision) {
    items[index] = keepIfSame(held, tag);
  }
}

export const tagsSlice = createSlice({
  name: 'tags',
  initialState: { items: [], loaded: false } as TagsState,
  reducers: {
    tagReceived(state, { payload }: PayloadAction<Tag>) {
      takeIfNewer(state, payload);
    },
    /** The list wins, except over a newer copy that arrived while it was being fetched. */
    tagsListed(
      state,
      { payload }: PayloadAction<{ tags: Tag[]; heldBefore: Tag[] }>,
    ) {
      state.loaded = true;
      state.items = payload.tags.map(tag => {
        const held = findById(state.items, tag.id);
        const before = findById(payload.heldBefore, tag.id);
        const isOvertaken =
          held &&
          held.revision !== before?.revision &&
          held.revision > tag.revision;
        return isOvertaken ? held : keepIfSame(held, tag);
      });
    },
  },
  extraReducers: builder =>
    builder
      .addCase(changesReceived, (state, { payload }) => {
        payload.tags.forEach(tag => takeIfNewer(state, tag));
      })
      .addCase(tagRemoved, (state, { payload }) => {
        state.items = state.items.filter(({ id }) => id !== payload);
      }),
});

export const { tagReceived, tagsListed } = tagsSlice.actions;
