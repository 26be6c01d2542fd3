import type { UseQueryResult } from '@tanstack/react-query';
import {
  deleteChat,
  getSent,
  listChats,
  type ChatSummary,
  type WhatWasSent,
} from '@/lib/contract/analyst';
import type { Page } from '@/lib/contract/common';
import { useOrgMutation, type OrgMutation } from './org-mutation';
import { useOrgQuery } from './org-query';
import { usePagedQuery, type PagedQuery } from './paged-query';

export function useChats(): PagedQuery<Page<ChatSummary>> {
  return usePagedQuery(listChats, {}, { staleTime: 0 });
}

export function useDeleteChat(): OrgMutation<typeof deleteChat> {
  return useOrgMutation(deleteChat, { quiet: true, changes: [listChats] });
}

export function useSent(chatId: string, turn: number): UseQueryResult<WhatWasSent> {
  return useOrgQuery(getSent, { params: { chatId, turn } }, { staleTime: 0 });
}
