import { useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../context/AppContext';
import type { Api } from '../services/api/api';
import type { DraftState } from '../services/drafts/draftState';
import type { TestDraft } from '../services/drafts/testDraft';
import { TestDrafts } from '../services/drafts/testDrafts';
import { useUser } from './useUser';

export interface DraftProps {
  draft: TestDraft;
  state: DraftState;
}

const draftsByApi = new WeakMap<Api, TestDrafts>();

/** The signed-in admin's drafts, shared by the screens that edit them. */
export function useTestDrafts(): TestDrafts {
  const services = useServices();
  const userId = useUser().id;
  let drafts = draftsByApi.get(services.api);
  if (drafts?.userId !== userId) {
    drafts = new TestDrafts(services, userId);
    draftsByApi.set(services.api, drafts);
  }
  return drafts;
}

/** A test that the editor has opened. */
export function useTestDraft(testId: string): DraftProps {
  const draft = useTestDrafts().find(testId);
  if (!draft) {
    throw new Error('This screen is only for a test that is open in the editor');
  }
  return { draft, state: useStore(draft.state) };
}

/** Awaits one of a draft's writes, then has the screens beneath fetch again. */
export function useRefetchAfter(): (write: Promise<boolean>) => Promise<boolean> {
  const queryClient = useQueryClient();
  return async write => {
    const succeeded = await write;
    void queryClient.invalidateQueries();
    return succeeded;
  };
}
