import type { ColumnType, Generated } from 'kysely';
import type { AnalystKind, SentMessage } from '@/lib/contract/analyst';
import type { ChatContextType } from '@/lib/domain/analyst';
import type { ReportSection } from '@/lib/domain/report';

export type DocumentTables = {
  chats: {
    org_id: string;
    id: Generated<string>;
    user_id: string;
    context_type: ChatContextType;
    context_id: string | null;
    title: string;
    updated_at: Date;
  };
  chat_turns: {
    org_id: string;
    chat_id: string;
    number: number;
    question: string;
    /** Later turns quote this, so a name stays out even after its asset is renamed or dropped. */
    scrubbed_question: string;
    asked_at: Date;
    analyst: AnalystKind;
    sent: ColumnType<SentMessage[], string, string>;
    /** Null until a whole reply has arrived. */
    reply: string | null;
    replied_at: Date | null;
  };
  reports: {
    org_id: string;
    id: Generated<string>;
    created_by: string;
    range_from: string;
    range_to: string;
    sections: ReportSection[];
    created_at: Date;
  };
  logos: { org_id: string; png: Uint8Array };
};
