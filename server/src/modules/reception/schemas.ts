import { z } from 'zod';
import { timestampSchema } from '../../http/fieldSchemas.ts';
import { MAX_CARD_CODE_LENGTH } from '../../rules/limits.ts';
import { identifierSchema } from '../pilgrims/schemas.ts';

export const lookupQuerySchema = z.object({ q: identifierSchema.min(1).max(MAX_CARD_CODE_LENGTH) });

export const receiveInputSchema = z
  .object({
    receivedAt: timestampSchema
      .nullish()
      .describe("A missing or future value becomes the server's time"),
  })
  .meta({ id: 'ReceiveInput' });

export const undoReceiveInputSchema = z
  .object({
    receiveOpId: z.string().nullish().describe('The Idempotency-Key of the receive to undo'),
    receivedAt: timestampSchema.nullish().describe('Names the receive when its key is not known'),
    undoneAt: timestampSchema.nullish().describe("The receiver's 5 minutes run to this time"),
  })
  .meta({ id: 'UndoReceiveInput' });
export type UndoReceiveInput = z.output<typeof undoReceiveInputSchema>;
